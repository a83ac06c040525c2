import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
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
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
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
    </Column>
  );
}

export function ErrorMessage({ message }: { message?: string }) {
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
  error: { alignItems: 'flex-start' },
  message: { flexShrink: 1 },
});
