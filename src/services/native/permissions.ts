import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  type PermissionStatus as SystemStatus,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../types';
import { systemPermissions } from './systemPermissions';

function listSystemPermissions(name: PermissionName): Permission[] {
  return systemPermissions[Platform.OS === 'ios' ? 'ios' : 'android'][name];
}

/** Returns the most permissive status, so that an approximate location counts as granted. */
function combineStatuses(
  statusByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'denied';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

export const permissions: Permissions = {
  /** Android reports `blocked` only from a request. */
  check: async name =>
    combineStatuses(await checkMultiple(listSystemPermissions(name))),
  request: async name =>
    combineStatuses(await requestMultiple(listSystemPermissions(name))),
  openSettings: () => openSettings('application'),
};
