import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps) {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
}

export function Row({
  gap = 'sm',
  isWrapping,
  isSpread,
  style,
  ...props
}: RowProps) {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
