import { FlashList } from '@shopify/flash-list';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { ScrollContent, useBottomClearance } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getKey(item: Item): string;
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
  /** Shown when the list has no items. */
  empty: ReactNode;
  /** Scrolls with the items, and stays above the empty state. */
  header?: ReactElement;
  skeleton?: ReactNode;
}

/** A cursor-paged list with every state: loading, error, empty, pull to refresh and further pages. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  skeleton,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomClearance();
  // An item whose rank changes between two requests can arrive on two pages.
  const items = useMemo(() => {
    const allItems = query.data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(allItems.map(item => [getKey(item), item])).values()];
  }, [query.data, getKey]);

  // The end can be reached during a refresh, so the next page waits for that request.
  const [isAtEnd, setIsAtEnd] = useState(false);
  const { hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } =
    query;
  useEffect(() => {
    if (isAtEnd && fetchStatus === 'idle') {
      setIsAtEnd(false);
      if (hasNextPage && !isFetchNextPageError) {
        fetchNextPage();
      }
    }
  }, [isAtEnd, fetchStatus, hasNextPage, isFetchNextPageError, fetchNextPage]);

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() =>
        items.length === 0 ? (
          <ScrollContent refreshControl={refreshControl}>
            {header}
            {empty}
          </ScrollContent>
        ) : (
          <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
              <View style={styles.item}>{renderItem(item, index, items)}</View>
            )}
            ListHeaderComponent={
              header && <View style={styles.item}>{header}</View>
            }
            ListFooterComponent={<NextPageStatus query={query} />}
            refreshControl={refreshControl}
            onEndReached={() => setIsAtEnd(true)}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        )
      }
    </QueryView>
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.link}
        style={styles.item}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <Button
      variant="text"
      icon="refresh"
      label={t('common:action.retry')}
      onPress={query.fetchNextPage}
    />
  ) : null;
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
