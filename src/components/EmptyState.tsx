import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useIsSmallScreen,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Drawn three times just outside the inner ring. */
  satelliteIcon?: IconName;
  title: string;
  message?: string;
  /** The action. */
  children?: ReactNode;
}

const SATELLITE_POSITIONS = [
  { left: '76%', top: '16%' },
  { left: '82%', top: '58%' },
  { left: '8%', top: '70%' },
] as const;

export function EmptyState({
  icon,
  satelliteIcon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const size = isSmallScreen ? 120 : 200;
  const centre = { cx: size / 2, cy: size / 2 };
  return (
    <View style={[styles.container, isSmallScreen && styles.compact]}>
      <View
        aria-hidden
        style={[styles.illustration, { width: size, height: size }]}
      >
        <Svg width={size} height={size}>
          <Circle
            {...centre}
            r={size / 2 - 1}
            fill="none"
            stroke={colors.link}
            strokeOpacity={0.5}
            strokeDasharray={[4, 6]}
          />
          <Circle
            {...centre}
            r={size / 3}
            fill={colors.link}
            fillOpacity={0.09}
            stroke={colors.link}
            strokeWidth={1.5}
          />
        </Svg>
        <View style={[styles.marker, styles.centreMarker]}>
          <Icon name={icon} size={24} color="onPrimary" />
        </View>
        {satelliteIcon &&
          SATELLITE_POSITIONS.map(position => (
            <View
              key={position.left}
              style={[styles.marker, styles.satelliteMarker, position]}
            >
              <Icon name={satelliteIcon} size={14} color="onPrimary" />
            </View>
          ))}
      </View>
      <Column gap="sm">
        <Text
          role="heading"
          variant={isSmallScreen ? 'section' : 'title'}
          isCentered
        >
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="xs" style={isSmallScreen && styles.compactAction}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  compact: { gap: spacing.md, paddingVertical: 0 },
  compactAction: { marginTop: spacing.sm },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    boxShadow: shadows.floating,
  },
  centreMarker: { width: 50, height: 50, backgroundColor: colors.primary },
  satelliteMarker: { width: 30, height: 30, backgroundColor: colors.workplace },
}));
