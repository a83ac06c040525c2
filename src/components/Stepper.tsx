import { useTranslation } from 'react-i18next';

import { createStylesHook, radius, sizes, spacing } from '../theme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PresetChips } from './PresetChips';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  /** An entry of `limits`. */
  range: { minimum: number; maximum: number };
  step?: number;
  /** Values that one tap selects. */
  presets?: readonly number[];
  formatValue?(value: number): string;
}

/** A whole number that is changed with minus and plus buttons. */
export function Stepper({
  value,
  onChange,
  range,
  step = 1,
  presets,
  formatValue = String,
  ...fieldProps
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Row style={styles.box}>
        <IconButton
          icon="minus"
          color="link"
          label={t('pickers:stepper.decrease', { label })}
          isDisabled={value <= range.minimum}
          onPress={() => onChange(Math.max(range.minimum, value - step))}
        />
        <Text
          aria-live="polite"
          variant="cardTitle"
          isCentered
          style={styles.value}
        >
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          color="link"
          label={t('pickers:stepper.increase', { label })}
          isDisabled={value >= range.maximum}
          onPress={() => onChange(Math.min(range.maximum, value + step))}
        />
      </Row>
      {presets && (
        <PresetChips
          presets={presets}
          value={value}
          formatValue={formatValue}
          onSelect={onChange}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
}));
