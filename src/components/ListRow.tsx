import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius, spacing, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  hint,
  icon,
  tone,
  onPress,
  accessory,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="meta" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      {accessory ??
        (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'hint' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is one switch, so that its whole area is the touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={track}
    />
  );
}

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'hint' | 'icon' | 'disabled'
> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  const mark = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'link' : 'fieldBorder'}
    />
  );
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      accessory={mark}
    />
  );
}

/** A card of rows under an optional heading. */
export function ListSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <Text
          role="heading"
          variant="metaStrong"
          color="textSecondary"
          style={styles.heading}
        >
          {title}
        </Text>
      ) : null}
      <Card style={styles.section}>{children}</Card>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
  heading: { textTransform: 'uppercase' },
  section: { gap: 0, paddingVertical: spacing.sm },
}));
