import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { limits } from '../api/limits';
import { useSkillSuggestions } from '../api/skills';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { SkeletonBlock } from './Skeleton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextField } from './TextField';

interface SkillPickerProps extends FieldProps {
  /** Skill labels, as the API takes and returns them. */
  value: string[];
  onChange(skills: string[]): void;
  ref?: Ref<TextInput>;
}

function containsSkill(skills: string[], name: string): boolean {
  return skills.some(skill => skill.toLowerCase() === name.toLowerCase());
}

/** Picks skills from suggestions, by search, or as custom text. */
export function SkillPicker({
  value,
  onChange,
  error,
  ...fieldProps
}: SkillPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const { maxItems } = limits.Skills;

  function addSkills(names: string[]) {
    const skills = [...value];
    for (const name of names) {
      if (name && !containsSkill(skills, name)) {
        skills.push(name);
      }
    }
    setHasExceededLimit(skills.length > maxItems);
    if (skills.length <= maxItems) {
      onChange(skills);
      setSearchText('');
    }
  }

  function addTypedSkills() {
    addSkills(searchText.split(',').map(name => name.trim()));
  }

  function removeSkill(name: string) {
    setHasExceededLimit(false);
    onChange(value.filter(skill => skill !== name));
  }

  return (
    <Column gap="md">
      <TextField
        {...fieldProps}
        error={
          hasExceededLimit ? t('pickers:skills.limit', { maxItems }) : error
        }
        placeholder={t('pickers:skills.placeholder')}
        maxLength={limits.SkillName.maxLength}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={addTypedSkills}
      />
      {/* Matches stay next to the field, where the keyboard does not cover them. */}
      {searchText.trim() === '' && value.length > 0 && (
        <Row isWrapping>
          {value.map(skill => (
            <Chip
              key={skill}
              label={skill}
              icon="close"
              isSelected
              onPress={() => removeSkill(skill)}
            />
          ))}
        </Row>
      )}
      <SkillSuggestions
        searchText={searchText.trim()}
        selectedSkills={value}
        onSelect={skill => addSkills([skill])}
        onAddTyped={addTypedSkills}
      />
    </Column>
  );
}

interface SkillSuggestionsProps {
  searchText: string;
  selectedSkills: string[];
  onSelect(skill: string): void;
  onAddTyped(): void;
}

function SkillSuggestions({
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
        {searchText !== '' && !containsSkill(labels, searchText) && (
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
