import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';

interface SearchBarProps {
  keyword?: string;
  filterCount: number;
  onClearKeyword(): void;
  onOpenFilters(): void;
}

/** Shows the keyword and the number of filters. The keyword is typed on JobSearchScreen. */
export function SearchBar({
  keyword,
  filterCount,
  onClearKeyword,
  onOpenFilters,
}: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasFilters = filterCount > 0;
  return (
    <View style={styles.bar}>
      <Touchable
        onPress={() => navigation.navigate('JobSearch')}
        style={styles.keyword}
      >
        <Icon name="magnify" color="textSecondary" />
        <Text
          variant={keyword ? 'bodyMedium' : 'body'}
          color={keyword ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.keywordText}
        >
          {keyword ?? t('jobs:search.placeholder')}
        </Text>
      </Touchable>
      {keyword ? (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('jobs:search.clear')}
          onPress={onClearKeyword}
        />
      ) : null}
      <Touchable
        aria-label={
          hasFilters
            ? t('jobs:filters.active', { number: filterCount })
            : t('jobs:filters.title')
        }
        onPress={onOpenFilters}
        style={styles.filterTarget}
      >
        <Row
          gap="xs"
          style={[styles.filter, hasFilters && styles.activeFilter]}
        >
          <Icon
            name="tune-variant"
            size={20}
            color={hasFilters ? 'onPrimary' : 'link'}
          />
          {hasFilters && (
            <Text variant="metaStrong" color="onPrimary">
              {filterCount}
            </Text>
          )}
        </Row>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: scheme === 'dark' ? colors.mutedFill : colors.card,
  },
  keyword: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  keywordText: { flex: 1 },
  filterTarget: { padding: 6 },
  filter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  activeFilter: { backgroundColor: colors.primary },
}));
