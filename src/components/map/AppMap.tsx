import { type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { MapHandle, MapViewProps } from '../../services/map';
import { createStylesHook, spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { MapCredit } from './MapCredit';

interface AppMapProps extends Omit<MapViewProps, 'tileUrlTemplate' | 'ref'> {
  ref?: RefObject<MapHandle | null>;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  /** Buttons above the zoom buttons of an interactive map. */
  controls?: ReactNode;
  /** Hides all buttons, for an overlay that would cover some of them. */
  areControlsHidden?: boolean;
  /** An overlay. */
  children?: ReactNode;
}

/** The device's map view with the tiles of the current theme, zoom buttons and the data credit. */
export function AppMap({
  ref,
  style,
  controls,
  areControlsHidden,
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
      {/* Cards cover the bottom of an interactive map. */}
      <MapCredit corner={viewProps.isInteractive ? 'topLeft' : 'bottomRight'} />
      {viewProps.isInteractive && !areControlsHidden && (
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
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
}));
