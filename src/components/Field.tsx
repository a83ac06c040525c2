import { type ReactNode, type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above any input, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  ref,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View ref={ref} style={styles.field}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text color="textSecondary"> {t('common:optional')}</Text>
        )}
      </Text>
      {children}
      <ErrorMessage message={error} />
      {!error && hint ? (
        <Text variant="meta" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorMessage({ message }: { message?: string }) {
  useEffect(() => {
    // iOS ignores aria-live.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="xs"
      style={styles.error}
    >
      <Icon name="alert-circle-outline" size={17} color="error" />
      <Text variant="meta" color="error" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { alignItems: 'flex-start' },
  message: { flexShrink: 1 },
});
