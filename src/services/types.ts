import type { ComponentType } from 'react';

import type { LiveEvent } from '../api/schema';
import type { Position } from '../utils/geo';
import type { MapViewProps } from './map';

export type Unsubscribe = () => void;

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Calls listener with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'camera';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type LocationResult =
  | { outcome: 'found'; position: Position }
  | { outcome: 'denied' | 'timed_out' | 'unavailable' };

export interface Location {
  /** Does not request the permission. */
  getPosition(): Promise<LocationResult>;
}

/** A value that React Native's FormData can send as a file. */
export interface ImageFile {
  uri: string;
  name: string;
  type: string;
}

export type ImageSource = 'camera' | 'gallery';

export type ImageResult =
  | { outcome: 'picked'; file: ImageFile }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  /** Requests the camera permission when source needs it. */
  pickImage(source: ImageSource): Promise<ImageResult>;
}

export interface Sharing {
  shareText(message: string): Promise<'shared' | 'cancelled' | 'unavailable'>;
}

export interface Links {
  openUrl(url: string): Promise<'opened' | 'unavailable'>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `resync` means that events may have been missed, so shown data must be fetched again. */
export type PushMessage = LiveEvent | 'resync';

export interface PushChannel {
  /** Delivers the events of the session of token, until the returned function is called. */
  register(token: string): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Everything that the app needs from the device. Each entry point passes its own. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  /** The user's preferred language codes, best first. */
  deviceLanguages: readonly string[];
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  permissions: Permissions;
  location: Location;
  imagePicker: ImagePicker;
  sharing: Sharing;
  links: Links;
  pushChannel: PushChannel;
  MapView: ComponentType<MapViewProps>;
}
