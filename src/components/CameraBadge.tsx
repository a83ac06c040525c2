import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, radius, useTheme } from '../theme';
import { Icon } from './Icon';

/** Sits on the corner of a photo or logo that can be changed. */
export function CameraBadge({ isBusy }: { isBusy: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.badge}>
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name="camera" size={14} color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
