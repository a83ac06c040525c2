import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errors';
import { useSkillSuggestions } from '../api/skills';
import { containsSkill } from '../utils/containsSkill';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { Chip } from './Chip';
import { SkeletonBlock } from './Skeleton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SkillSuggestionsProps {
  searchText: string;
  selectedSkills: string[];
  onSelect(skill: string): void;
  onAddTyped(): void;
}

export function SkillSuggestions({
  searchText,
  selectedSkills,
  onSelect,
  onAddTyped,
}: SkillSuggestionsProps) {
  const { t } = useTranslation();
  const debouncedText = useDebouncedValue(searchText);
  const suggestions = useSkillSuggestions(
    searchText && debouncedText,
    selectedSkills,
  );
  // While the request is paused, the data is that of an earlier search.
  const isOutdated =
    suggestions.isPaused && suggestions.isPlaceholderData && searchText !== '';
  const items = isOutdated ? [] : (suggestions.data?.items ?? []);
  const labels = items
    .map(skill => skill.label)
    .filter(label => !containsSkill(selectedSkills, label));

  // An id is the English name, which people also type in the other languages.
  const englishNames = items.map(skill => skill.id.replaceAll('_', ' '));

  return (
    <Column gap="sm">
      <Text variant="metaMedium" color="textSecondary">
        {suggestions.error
          ? getErrorMessage(suggestions.error)
          : t(
              suggestions.isPaused && labels.length === 0
                ? 'pickers:skills.offline'
                : 'pickers:skills.tapToAdd',
            )}
      </Text>
      <Row isWrapping>
        {suggestions.isLoading &&
          [96, 128, 80, 120, 104].map(width => (
            <SkeletonBlock key={width} width={width} height={44} />
          ))}
        {labels.map(label => (
          <Chip
            key={label}
            label={label}
            icon="plus"
            onPress={() => onSelect(label)}
          />
        ))}
        {searchText !== '' &&
          !containsSkill([...labels, ...englishNames], searchText) && (
            <Chip
              role="button"
              icon="pencil-plus-outline"
              label={t('pickers:skills.addCustom', { skill: searchText })}
              onPress={onAddTyped}
            />
          )}
      </Row>
    </Column>
  );
}
