import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { MapMarker } from '../../services/map';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { measureDistanceKm, type Position } from '../../utils/geo';
import { Text } from '../Text';
import { AppMap } from './AppMap';
import { getBounds, getCircleBounds } from './camera';
import { type PinKind, pinMarkers, TextMarker } from './markers';

const LONE_PIN_RADIUS_KM = 1.5;
const SIDE_PADDING = 2 * sizes.touchTarget;
/** Closer pins leave room for one caption only. */
const MIN_TWO_CAPTION_KM = 0.3;
/** A line that is narrower than this for its height has its texts beside it, not above and below. */
const STEEP_ASPECT_RATIO = 1.4;
const TEXT_FRAME_WIDTH = 260;

interface CommuteMapProps {
  /** Without it the map shows the workplace alone. */
  home?: Position;
  workplace: Position;
  /** Short names to write beside the pins. */
  captions?: Partial<Record<PinKind, string>>;
  /** The height of whatever covers the top of the map, such as the status bar. */
  topInset?: number;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
}

/** A static map of the home and workplace pins, with the straight line and distance between them. */
export function CommuteMap({
  home,
  workplace,
  captions,
  topInset = 0,
  style,
}: CommuteMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const distanceKm = home ? measureDistanceKm(home, workplace) : 0;
  const areApart = distanceKm >= MIN_TWO_CAPTION_KM;
  const isSteep =
    home &&
    areApart &&
    Math.abs(home.lng - workplace.lng) <
      STEEP_ASPECT_RATIO * Math.abs(home.lat - workplace.lat);

  const markers: MapMarker[] = [];

  function addMarker(
    id: string,
    position: Position,
    label: string,
    content: ReactNode,
  ) {
    markers.push({ id, position, label, content });
  }

  function addPin(kind: PinKind, position: Position, caption?: string) {
    const PinMarker = pinMarkers[kind];
    addMarker(kind, position, t(`map:${kind}`), <PinMarker />);
    if (caption) {
      addMarker(
        `${kind}Caption`,
        position,
        caption,
        <View style={isSteep ? styles.right : styles.below}>
          <Text variant="metaMedium" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        </View>,
      );
    }
  }

  if (home) {
    const distance = t('common:km', { distance: distanceKm.toFixed(1) });
    const midpoint = {
      lat: (home.lat + workplace.lat) / 2,
      lng: (home.lng + workplace.lng) / 2,
    };
    addMarker(
      'distance',
      midpoint,
      distance,
      <View style={isSteep ? styles.left : !areApart && styles.above}>
        <TextMarker text={distance} />
      </View>,
    );
    addPin('home', home, areApart ? captions?.home : undefined);
  }
  addPin('workplace', workplace, captions?.workplace);

  return (
    <AppMap
      bounds={
        home
          ? getBounds([home, workplace])
          : getCircleBounds({ center: workplace, radiusKm: LONE_PIN_RADIUS_KM })
      }
      padding={{
        top: topInset + spacing.xxl,
        right: SIDE_PADDING,
        bottom: spacing.xxxl + spacing.sm,
        left: SIDE_PADDING,
      }}
      line={home && { from: home, to: workplace }}
      markers={markers}
      style={style}
    />
  );
}

// A marker is centred on its position, so padding on one side moves its text to the other.
const useStyles = createStylesHook(({ colors }) => ({
  above: { paddingBottom: 76 },
  below: { maxWidth: TEXT_FRAME_WIDTH / 2, paddingTop: 58 },
  left: {
    width: TEXT_FRAME_WIDTH,
    alignItems: 'flex-end',
    paddingRight: TEXT_FRAME_WIDTH / 2 + spacing.md,
  },
  right: {
    width: TEXT_FRAME_WIDTH,
    alignItems: 'flex-start',
    paddingLeft: TEXT_FRAME_WIDTH / 2 + 22,
  },
  caption: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
