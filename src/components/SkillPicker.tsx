import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { limits } from '../api/limits';
import { containsSkill } from '../utils/containsSkill';
import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { SkillSuggestions } from './SkillSuggestions';
import { Column, Row } from './Stack';
import { TextField } from './TextField';

interface SkillPickerProps extends FieldProps {
  /** Skill labels, as the API takes and returns them. */
  value: string[];
  onChange(skills: string[]): void;
  ref?: Ref<TextInput>;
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
