import { View } from 'react-native';

import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export function HomeMarker() {
  return <IconMarker icon="home" color={useTheme().colors.primary} />;
}

function WorkplaceMarker() {
  return <IconMarker icon="briefcase" color={useTheme().colors.workplace} />;
}

export const pinMarkers = { home: HomeMarker, workplace: WorkplaceMarker };

export type PinKind = keyof typeof pinMarkers;

function IconMarker({ icon, color }: { icon: IconName; color: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { backgroundColor: color }]}>
      <Icon name={icon} size={18} color="onPrimary" />
    </View>
  );
}

/** A short text on the map, such as a salary or a distance. */
export function TextMarker({
  text,
  isSelected,
}: {
  text: string;
  isSelected?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Text
        variant="metaStrong"
        color={isSelected ? 'card' : 'text'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.onPrimary,
    boxShadow: shadows.marker,
  },
  pill: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: scheme === 'dark' ? colors.mutedFill : colors.card,
    boxShadow: shadows.marker,
  },
  selectedPill: { backgroundColor: colors.text },
}));
