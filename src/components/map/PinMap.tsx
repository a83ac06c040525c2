import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MapHandle, Viewport } from '../../services/map';
import { createStylesHook, radius } from '../../theme';
import type { Position } from '../../utils/geo';
import { AppMap } from './AppMap';
import { getCircleBounds } from './camera';
import { type PinKind, pinMarkers } from './markers';

const VISIBLE_RADIUS_KM = 1.5;
/** About two metres. */
const POSITION_TOLERANCE_DEGREES = 0.00002;

interface PinMapProps {
  position: Position;
  /** Called when the user has moved the pin. */
  onChange(position: Position): void;
  kind?: PinKind;
  style?: StyleProp<ViewStyle>;
}

function isWithinTolerance(first: Position, second: Position): boolean {
  return (
    Math.hypot(first.lat - second.lat, first.lng - second.lng) <
    POSITION_TOLERANCE_DEGREES
  );
}

function getVisibleBounds(center: Position) {
  return getCircleBounds({ center, radiusKm: VISIBLE_RADIUS_KM });
}

/** A movable pin: it stays in the centre while the user drags the map beneath it. */
export function PinMap({
  position,
  onChange,
  kind = 'home',
  style,
}: PinMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useRef<MapHandle>(null);
  const [initialBounds] = useState(() => getVisibleBounds(position));
  const pinPosition = useRef(position);
  const PinMarker = pinMarkers[kind];

  const { lat, lng } = position;
  useEffect(() => {
    if (!isWithinTolerance({ lat, lng }, pinPosition.current)) {
      pinPosition.current = { lat, lng };
      map.current?.fitBounds(getVisibleBounds({ lat, lng }));
    }
  }, [lat, lng]);

  function movePin({ center, isUserMove }: Viewport) {
    if (isUserMove && !isWithinTolerance(center, pinPosition.current)) {
      pinPosition.current = center;
      onChange(center);
    }
  }

  return (
    <AppMap
      ref={map}
      isInteractive
      bounds={initialBounds}
      onViewportChange={movePin}
      style={[styles.map, style]}
    >
      <View pointerEvents="none" style={styles.overlay}>
        <View
          accessible
          role="img"
          aria-label={t('map:movablePin')}
          style={styles.pin}
        >
          <PinMarker />
          <View style={styles.stem} />
        </View>
        <View style={styles.tip} />
      </View>
    </AppMap>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  map: { height: 240, borderRadius: radius.card },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  stem: { width: 2, height: 12, backgroundColor: colors.text },
  tip: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
