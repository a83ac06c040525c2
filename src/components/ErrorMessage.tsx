import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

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

/** Shows why a request failed, or nothing while error is null. */
export function RequestError({ error }: { error: unknown }) {
  return error ? <ErrorMessage message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  error: { alignItems: 'flex-start' },
  message: { flexShrink: 1 },
});
