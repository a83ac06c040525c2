import { type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { MapHandle, MapViewProps } from '../../services/map';
import { createStylesHook, spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { MapCredit } from './MapCredit';

interface AppMapProps extends Omit<MapViewProps, 'tileUrlTemplate' | 'ref'> {
  ref?: RefObject<MapHandle | null>;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  /** The height of whatever covers the bottom of the map. The credit stays above it. */
  bottomInset?: number;
  /** Buttons above the zoom buttons of an interactive map. */
  controls?: ReactNode;
  /** An overlay. */
  children?: ReactNode;
}

/** The device's map view with the tiles of the current theme, zoom buttons and the data credit. */
export function AppMap({
  ref,
  style,
  bottomInset = 0,
  controls,
  children,
  ...viewProps
}: AppMapProps) {
  const { t } = useTranslation();
  const { MapView, apiUrl } = useServices();
  const { scheme } = useTheme();
  const styles = useStyles();
  const ownRef = useRef<MapHandle>(null);
  const map = ref ?? ownRef;
  return (
    <View style={[styles.map, style]}>
      <MapView
        ref={map}
        tileUrlTemplate={`${apiUrl}/tiles/${scheme}/{z}/{x}/{y}`}
        {...viewProps}
      />
      <View
        pointerEvents="box-none"
        style={[styles.overlay, { bottom: bottomInset }]}
      >
        <MapCredit />
      </View>
      {viewProps.isInteractive && (
        <View pointerEvents="box-none" style={styles.controls}>
          {controls}
          <IconButton
            isRaised
            icon="plus"
            label={t('map:zoomIn')}
            onPress={() => map.current?.zoomBy(1)}
          />
          <IconButton
            isRaised
            icon="minus"
            label={t('map:zoomOut')}
            onPress={() => map.current?.zoomBy(-1)}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
}));
