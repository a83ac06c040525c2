import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapMarker } from '../../services/map';
import { sizes, spacing } from '../../theme';
import { measureDistanceKm, type Position } from '../../utils/geo';
import { AppMap } from './AppMap';
import { getBounds, getCircleBounds } from './camera';
import { HomeMarker, TextMarker, WorkplaceMarker } from './markers';

const LONE_PIN_RADIUS_KM = 1.5;

interface CommuteMapProps {
  /** Without it the map shows the workplace alone. */
  home?: Position;
  workplace: Position;
  /** The height of whatever covers the top of the map, such as the status bar. */
  topInset?: number;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
}

/** A static map of the home and workplace pins, with the straight line and distance between them. */
export function CommuteMap({
  home,
  workplace,
  topInset = 0,
  style,
}: CommuteMapProps) {
  const { t } = useTranslation();
  const markers: MapMarker[] = [
    {
      id: 'workplace',
      position: workplace,
      label: t('map:workplace'),
      content: <WorkplaceMarker />,
      isOnTop: true,
    },
  ];
  if (home) {
    const distance = t('common:km', {
      distance: measureDistanceKm(home, workplace).toFixed(1),
    });
    const midpoint = {
      lat: (home.lat + workplace.lat) / 2,
      lng: (home.lng + workplace.lng) / 2,
    };
    markers.push(
      {
        id: 'distance',
        position: midpoint,
        label: distance,
        content: <TextMarker text={distance} />,
      },
      {
        id: 'home',
        position: home,
        label: t('map:home'),
        content: <HomeMarker />,
      },
    );
  }
  const sidePadding = 2 * sizes.touchTarget;
  return (
    <AppMap
      bounds={
        home
          ? getBounds([home, workplace])
          : getCircleBounds({ center: workplace, radiusKm: LONE_PIN_RADIUS_KM })
      }
      padding={{
        top: topInset + spacing.xxl,
        right: sidePadding,
        bottom: spacing.xxxl,
        left: sidePadding,
      }}
      line={home && { from: home, to: workplace }}
      markers={markers}
      style={style}
    />
  );
}
