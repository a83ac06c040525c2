import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small read-only label. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="metaMedium"
        numberOfLines={1}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  // A final Kannada conjunct overhangs its letter, and would be clipped without the padding.
  label: { flexShrink: 1, paddingRight: spacing.xs },
});
