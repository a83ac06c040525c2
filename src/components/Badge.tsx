import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Stays whole when the label is truncated, such as "+3". */
  suffix?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small read-only label. */
export function Badge({ label, suffix, tone = 'neutral', icon }: BadgeProps) {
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
      {suffix ? (
        <Text variant="metaMedium" style={{ color: text }}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
