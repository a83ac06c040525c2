import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Services, Unsubscribe } from '../services/types';
import { createApiClient } from './client';

const PROBE_INTERVAL_MS = 3000;

/** Marks the app offline until watchConnection reaches the server again. */
export function reportUnreachable(): void {
  onlineManager.setOnline(false);
}

/** Keeps onlineManager true only while the phone has a network and the server answers. */
export function watchConnection(services: Services): Unsubscribe {
  const client = createApiClient({ services });
  let hasNetwork = true;
  let isProbing = false;

  async function probeServer() {
    if (onlineManager.isOnline() || !hasNetwork || isProbing) {
      return;
    }
    isProbing = true;
    const isReachable = await client.GET('/health').then(
      () => true,
      () => false,
    );
    isProbing = false;
    onlineManager.setOnline(isReachable && hasNetwork);
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribe = services.connectivity.subscribe(isConnected => {
    hasNetwork = isConnected;
    if (isConnected) {
      probeServer();
    } else {
      reportUnreachable();
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function subscribeToOnlineState(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () =>
    onlineManager.isOnline(),
  );
}
