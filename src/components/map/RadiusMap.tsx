import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { MapCircle } from '../../services/map';
import { radius, useIsSmallScreen } from '../../theme';
import { AppMap } from './AppMap';
import { getCircleBounds } from './camera';
import { type PinKind, pinMarkers } from './markers';

interface RadiusMapProps extends MapCircle {
  kind?: PinKind;
  style?: StyleProp<ViewStyle>;
}

/** A static map of a search radius around a pin. */
export function RadiusMap({
  center,
  radiusKm,
  kind = 'home',
  style,
}: RadiusMapProps) {
  const { t } = useTranslation();
  const height = useIsSmallScreen() ? 140 : 212;
  const circle = { center, radiusKm };
  const PinMarker = pinMarkers[kind];
  return (
    <AppMap
      bounds={getCircleBounds(circle)}
      circle={circle}
      markers={[
        {
          id: kind,
          position: center,
          label: t(`map:${kind}`),
          content: <PinMarker />,
        },
      ]}
      style={[styles.map, { height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card },
});
