import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

/** A tinted message inside the content of a screen. */
export function Notice({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: NoticeProps) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column isFlexible gap="xs">
        {title ? (
          <Text variant="label" style={{ color: text }}>
            {title}
          </Text>
        ) : null}
        <Text variant="meta" style={{ color: text }}>
          {message}
        </Text>
        {children ? <View style={styles.action}>{children}</View> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.card,
  },
  action: { marginTop: spacing.xs },
});
