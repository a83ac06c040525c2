import { View } from 'react-native';

import { createStylesHook, radius } from '../theme';

/** The decoration in the top right corner of a blue surface, which must clip its overflow. */
export function CornerCircle() {
  const styles = useStyles();
  return <View style={styles.circle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    position: 'absolute',
    top: -56,
    right: -40,
    width: 140,
    height: 140,
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
    pointerEvents: 'none',
  },
}));
