import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { ErrorMessage } from './ErrorMessage';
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

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
