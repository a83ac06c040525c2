import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '../api/connection';
import { hasErrorCode } from '../api/errors';
import { useReversePlace } from '../api/places';
import type { Place } from '../api/schema';
import { useServices } from '../context/ServicesContext';
import type { Position } from '../utils/geo';

export interface PickedLocation extends Position {
  /** Empty until the position is named. The server names a location that is saved without a label. */
  label: string;
}

export type LocationStatus =
  | 'idle'
  | 'locating'
  | 'naming'
  | 'city_fallback'
  | 'denied'
  | 'blocked'
  | 'unavailable'
  | 'timed_out'
  | 'outside_india';

function toUnnamedLocation({ lat, lng }: Position): PickedLocation {
  return { lat, lng, label: '' };
}

/** The three ways to change a location. A result that arrives after a newer action is dropped. */
export function useLocationPicker(
  value: PickedLocation | undefined,
  onChange: (location: PickedLocation) => void,
) {
  const { permissions, location } = useServices();
  const reversePlace = useReversePlace();
  const [status, setStatus] = useState<LocationStatus>('idle');
  const latestActionId = useRef(0);

  /** Returns a function that tells whether this action is still the latest. */
  function startAction(initialStatus: LocationStatus): () => boolean {
    const actionId = ++latestActionId.current;
    setStatus(initialStatus);
    return () => actionId === latestActionId.current;
  }

  /** Returns undefined for a position outside India. After any other failure, the position stays unnamed. */
  async function namePosition(position: Position) {
    try {
      const { lat, lng, label } = await reversePlace.mutateAsync(position);
      return { lat, lng, label };
    } catch (error) {
      return hasErrorCode(error, 'outside_india')
        ? undefined
        : toUnnamedLocation(position);
    }
  }

  async function findGpsLocation(): Promise<PickedLocation | LocationStatus> {
    const permission = await permissions.request('location');
    if (permission !== 'granted') {
      return permission;
    }
    const fix = await location.getPosition();
    if (fix.outcome !== 'found') {
      return fix.outcome;
    }
    return (await namePosition(fix.position)) ?? 'outside_india';
  }

  async function locateDevice() {
    const isLatest = startAction('locating');
    const result = await findGpsLocation();
    if (!isLatest()) {
      return;
    }
    if (typeof result === 'string') {
      setStatus(result);
    } else {
      setStatus('idle');
      onChange(result);
    }
  }

  async function movePin(position: Position) {
    const isLatest = startAction('naming');
    // The position counts at once, so a save that precedes the label still stores the right spot.
    onChange(toUnnamedLocation(position));
    const namedLocation = await namePosition(position);
    if (!isLatest()) {
      return;
    }
    setStatus(namedLocation ? 'idle' : 'outside_india');
    const finalLocation = namedLocation ?? value;
    if (finalLocation) {
      onChange(finalLocation);
    }
  }

  function selectPlace({ lat, lng, label, is_city_fallback }: Place) {
    startAction(is_city_fallback ? 'city_fallback' : 'idle');
    onChange({ lat, lng, label });
  }

  // A pin that was set offline is named when the connection returns, or when a stored form restores it.
  const isOnline = useIsOnline();
  const hasValue = value !== undefined;
  const retryNaming = useEffectEvent(() => {
    if (value?.label === '' && status === 'idle') {
      movePin(value);
    }
  });
  useEffect(() => {
    if (isOnline && hasValue) {
      retryNaming();
    }
  }, [isOnline, hasValue]);

  return { status, locateDevice, movePin, selectPlace };
}
