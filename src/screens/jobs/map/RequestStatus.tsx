import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, sizes, spacing, useTheme } from '../../../theme';

/** A small card over the map for a query that has no data: loading, offline, or failed with Retry. */
export function RequestStatus({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = query.fetchStatus === 'paused';
  if (!isOffline && (query.isFetching || !query.error)) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.link}
        />
      </Card>
    );
  }
  return (
    <Card role="alert" style={styles.alert}>
      <Row gap="md">
        <Icon
          name={isOffline ? 'cloud-off-outline' : 'alert-outline'}
          color="textSecondary"
        />
        <Text style={styles.message}>
          {isOffline ? t('map:offline') : getErrorMessage(query.error)}
        </Text>
        {!isOffline && (
          <IconButton
            icon="refresh"
            color="link"
            label={t('common:action.retry')}
            onPress={query.refetch}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  loading: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.pill,
  },
  alert: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
