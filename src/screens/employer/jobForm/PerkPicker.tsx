import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { getPerkIcon, getPerkLabel } from '../../../components/perks';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { toggleItem } from '../../../utils/toggleItem';
import type { JobFieldsProps } from './jobValues';

/** The most common fixed perks come first in the contract. */
const COLLAPSED_PERK_COUNT = 8;

export function PerkPicker({ control }: JobFieldsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'perks' });
  const customField = useController({ control, name: 'customPerk' }).field;
  const { maxItems } = limits.Perks;
  const isFull = value.length >= maxItems;
  const customPerk = customField.value.trim();
  const fixedPerks = limits.FixedPerk.enum;
  const options = new Set([
    ...fixedPerks.slice(0, isExpanded ? undefined : COLLAPSED_PERK_COUNT),
    ...value,
  ]);

  function addCustomPerk() {
    if (!customPerk || isFull) {
      return;
    }
    const knownPerk = [...fixedPerks, ...value].find(
      perk => getPerkLabel(t, perk).toLowerCase() === customPerk.toLowerCase(),
    );
    onChange([...new Set([...value, knownPerk ?? customPerk])]);
    customField.onChange('');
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
        error={fieldState.error?.message}
      >
        <Row isWrapping>
          {[...options].map(perk => (
            <Chip
              key={perk}
              icon={getPerkIcon(perk)}
              label={getPerkLabel(t, perk)}
              isSelected={value.includes(perk)}
              isDisabled={isFull && !value.includes(perk)}
              onPress={() => onChange(toggleItem(value, perk))}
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
      {(!isFull || customPerk !== '') && (
        <Column gap="sm">
          <TextField
            label={t('employer:form.customPerk')}
            placeholder={t('employer:form.customPerkPlaceholder')}
            maxLength={limits.PerkName.maxLength}
            returnKeyType="done"
            value={customField.value}
            onChangeText={customField.onChange}
            onSubmitEditing={addCustomPerk}
          />
          {customPerk !== '' && (
            <Row>
              <Chip
                role="button"
                icon="plus"
                label={t('employer:form.addPerk', { perk: customPerk })}
                isDisabled={isFull}
                onPress={addCustomPerk}
              />
            </Row>
          )}
        </Column>
      )}
    </Column>
  );
}
