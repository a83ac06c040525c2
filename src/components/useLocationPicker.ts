import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/errors';
import { useReversePlace } from '../api/places';
import type { Place } from '../api/schema';
import { useServices } from '../context/ServicesContext';
import { i18n } from '../i18n';
import type { Position } from '../utils/geo';

export interface PickedLocation extends Position {
  label: string;
}

/** Returns undefined for a location that could not be named, so that the server names it. */
export function getLabelToSave(location: PickedLocation): string | undefined {
  return location.label === i18n.t('pickers:location.unnamed')
    ? undefined
    : location.label;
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

/** The three ways to change a location. A result that arrives after a newer action is dropped. */
export function useLocationPicker(
  value: PickedLocation | undefined,
  onChange: (location: PickedLocation) => void,
) {
  const { t } = useTranslation();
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

  function labelAsUnnamed({ lat, lng }: Position): PickedLocation {
    return { lat, lng, label: t('pickers:location.unnamed') };
  }

  /** Returns undefined for a position outside India. After any other failure, the position gets a generic label. */
  async function namePosition(position: Position) {
    try {
      const { lat, lng, label } = await reversePlace.mutateAsync(position);
      return { lat, lng, label };
    } catch (error) {
      return hasErrorCode(error, 'outside_india')
        ? undefined
        : labelAsUnnamed(position);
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
    onChange(labelAsUnnamed(position));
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

  return { status, locateDevice, movePin, selectPlace };
}
