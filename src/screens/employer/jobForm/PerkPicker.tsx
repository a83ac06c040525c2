import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { getPerkIcon, getPerkLabel } from '../../../components/perks';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';

/** The most common fixed perks come first in the contract. */
const COLLAPSED_PERK_COUNT = 8;

interface PerkPickerProps {
  value: string[];
  onChange(perks: string[]): void;
  error?: string;
}

export function PerkPicker({ value, onChange, error }: PerkPickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [customText, setCustomText] = useState('');
  const { maxItems } = limits.Perks;
  const isFull = value.length >= maxItems;
  const customPerk = customText.trim();
  const fixedPerks = limits.FixedPerk.enum;
  const options = new Set([
    ...fixedPerks.slice(0, isExpanded ? undefined : COLLAPSED_PERK_COUNT),
    ...value,
  ]);

  function togglePerk(perk: string) {
    onChange(
      value.includes(perk)
        ? value.filter(other => other !== perk)
        : [...value, perk],
    );
  }

  function addCustomPerk() {
    if (!customPerk || isFull) {
      return;
    }
    const knownPerk = [...fixedPerks, ...value].find(
      perk => getPerkLabel(t, perk).toLowerCase() === customPerk.toLowerCase(),
    );
    onChange([...new Set([...value, knownPerk ?? customPerk])]);
    setCustomText('');
  }

  return (
    <Column gap="lg">
      <Field
        label={t('employer:form.perks')}
        isOptional
        hint={t('employer:form.perkCount', {
          chosenCount: value.length,
          maxItems,
        })}
        error={error}
      >
        <Row isWrapping>
          {[...options].map(perk => (
            <Chip
              key={perk}
              icon={getPerkIcon(perk)}
              label={getPerkLabel(t, perk)}
              isSelected={value.includes(perk)}
              isDisabled={isFull && !value.includes(perk)}
              onPress={() => togglePerk(perk)}
            />
          ))}
          {!isExpanded && (
            <Chip
              role="button"
              icon="dots-horizontal"
              label={t('employer:form.morePerks')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Row>
      </Field>
      {!isFull && (
        <Column gap="sm">
          <TextField
            label={t('employer:form.customPerk')}
            placeholder={t('employer:form.customPerkPlaceholder')}
            maxLength={limits.PerkName.maxLength}
            returnKeyType="done"
            value={customText}
            onChangeText={setCustomText}
            onSubmitEditing={addCustomPerk}
            onBlur={addCustomPerk}
          />
          {customPerk !== '' && (
            <Row>
              <Chip
                role="button"
                icon="plus"
                label={t('employer:form.addPerk', { perk: customPerk })}
                onPress={addCustomPerk}
              />
            </Row>
          )}
        </Column>
      )}
    </Column>
  );
}
