import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size = 40,
  tone = 'info',
  isRound,
}: IconTileProps) {
  const { tones } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: tones[tone].fill,
        },
      ]}
    >
      <Icon
        name={icon}
        size={size * 0.52}
        color="link"
        tone={tone === 'info' ? undefined : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
