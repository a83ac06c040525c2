import { Chip } from './Chip';
import { Row } from './Stack';

interface PresetChipsProps {
  presets: readonly number[];
  value?: number;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

/** Common values of a number field, each one tap away. */
export function PresetChips({
  presets,
  value,
  formatValue,
  onSelect,
}: PresetChipsProps) {
  return (
    <Row role="radiogroup" isWrapping>
      {presets.map(preset => (
        <Chip
          key={preset}
          role="radio"
          isStretched
          label={formatValue(preset)}
          isSelected={preset === value}
          onPress={() => onSelect(preset)}
        />
      ))}
    </Row>
  );
}
