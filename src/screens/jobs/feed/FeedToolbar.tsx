import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../../api/limits';
import type { JobSort } from '../../../api/schema';
import { Icon, type IconName } from '../../../components/Icon';
import { RadioRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing, useIsSmallScreen } from '../../../theme';
import { formatNumber } from '../../../utils/format';

const VIEWS = [
  { value: 'list', icon: 'format-list-bulleted' },
  { value: 'map', icon: 'map-outline' },
] as const;

export type FeedView = (typeof VIEWS)[number]['value'];

const sortIcons: Record<JobSort, IconName> = {
  best: 'star-outline',
  nearest: 'map-marker-outline',
  newest: 'clock-outline',
};

interface FeedToolbarProps {
  /** Undefined until the first page has loaded. */
  totalCount?: number;
  sort: JobSort;
  onSortChange(sort: JobSort): void;
  view: FeedView;
  onViewChange(view: FeedView): void;
}

export function FeedToolbar({
  totalCount,
  sort,
  onSortChange,
  view,
  onViewChange,
}: FeedToolbarProps) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const closeSortSheet = () => setIsSortSheetVisible(false);
  return (
    <Row style={styles.toolbar}>
      <Touchable
        accessibilityHint={t('jobs:sort.title')}
        onPress={() => setIsSortSheetVisible(true)}
        style={styles.summary}
      >
        <Text variant={isSmallScreen ? 'label' : 'cardTitle'} numberOfLines={2}>
          {totalCount === undefined
            ? t('jobs:feed.title')
            : t('jobs:feed.count', {
                count: totalCount,
                number: formatNumber(totalCount),
              })}
        </Text>
        <Row gap="xs">
          <Text variant="metaMedium" color="link">
            {t(`jobs:sort.${sort}.label`)}
          </Text>
          <Icon name="chevron-down" size={16} color="link" />
        </Row>
      </Touchable>
      <SegmentedControl
        options={VIEWS.map(({ value, icon }) => ({
          value,
          label: t(`jobs:feed.${value}`),
          // Without icons, the count fits on one line in large text.
          icon: isSmallScreen ? undefined : icon,
        }))}
        value={view}
        onChange={onViewChange}
      />
      <Sheet
        title={t('jobs:sort.title')}
        isVisible={isSortSheetVisible}
        onClose={closeSortSheet}
      >
        <Column role="radiogroup">
          {limits.JobSort.enum.map(option => (
            <RadioRow
              key={option}
              icon={sortIcons[option]}
              title={t(`jobs:sort.${option}.label`)}
              hint={t(`jobs:sort.${option}.hint`)}
              isSelected={option === sort}
              onPress={() => {
                onSortChange(option);
                closeSortSheet();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
