import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connection';
import { createStylesHook, sizes, spacing } from '../theme';
import { formatTimeAgo } from '../utils/dates';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type BannerQuery = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isRefetchError' | 'isFetching'
> & { refetch(): unknown };

export function useIsBannerVisible(query?: BannerQuery): boolean {
  return !useIsOnline() || hasRefreshFailed(query);
}

function hasRefreshFailed(query?: BannerQuery): boolean {
  return Boolean(query?.isRefetchError && !query.isFetching);
}

/** Says that the data of query is old: because the app is offline, or because a refresh failed. */
export function ConnectionBanner({ query }: { query?: BannerQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Row accessible role="alert" aria-live="polite" style={styles.banner}>
        <Icon name="cloud-off-outline" size={18} color="warning" />
        <Text variant="metaStrong" color="warning">
          {t('common:offline.title')}
        </Text>
        <Text variant="meta" color="warning" style={styles.detail}>
          {query?.dataUpdatedAt
            ? t('common:offline.cacheAge', {
                age: formatTimeAgo(t, query.dataUpdatedAt),
              })
            : t('common:offline.noConnection')}
        </Text>
      </Row>
    );
  }
  if (query && hasRefreshFailed(query)) {
    return (
      <Touchable onPress={() => query.refetch()}>
        <Row style={[styles.banner, styles.button]}>
          <Icon name="refresh" size={18} color="warning" />
          <Text variant="meta" color="warning" style={styles.detail}>
            {t('common:error.refreshFailed')}
          </Text>
          <Text variant="label" color="warning">
            {t('common:action.retry')}
          </Text>
        </Row>
      </Touchable>
    );
  }
  return null;
}

const useStyles = createStylesHook(({ tones }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.fill,
  },
  button: { minHeight: sizes.touchTarget },
  detail: { flex: 1 },
}));
