import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../api/limits';
import { formatNumber, formatRupees } from '../utils/format';
import { parseRupees } from '../utils/parseRupees';
import type { FieldProps } from './Field';
import { PresetChips } from './PresetChips';
import { Column } from './Stack';
import { TextField } from './TextField';

interface MoneyFieldProps<Values extends FieldValues> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Amounts that one tap fills in. */
  presets?: readonly number[];
}

/** A form field that holds the typed text, and is valid only when parseRupees can read it. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  presets,
  ...fieldProps
}: MoneyFieldProps<Values>) {
  const { t } = useTranslation();

  function validateAmount(text: string) {
    const { error } = parseRupees(text);
    if (!error || (error === 'empty' && fieldProps.isOptional)) {
      return true;
    }
    return t(`pickers:money.${error}`, {
      maximum: formatRupees(limits.SalaryInr.maximum),
    });
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateAmount },
  });
  const { amount } = parseRupees(field.value);

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        ref={field.ref}
        prefix="₹"
        keyboardType="number-pad"
        maxLength={limits.ShortInput.maxLength}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
      />
      {presets && (
        <PresetChips
          presets={presets}
          value={amount}
          formatValue={formatRupees}
          onSelect={preset => field.onChange(formatNumber(preset))}
        />
      )}
    </Column>
  );
}
