import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import type { TravelMode } from '../../../api/schema';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  getTravelModeLabel,
  travelModeIcons,
} from '../../../components/travelModes';
import { createStylesHook, radius, spacing } from '../../../theme';

interface TravelModePickerProps {
  value: TravelMode;
  onChange(mode: TravelMode): void;
}

export function TravelModePicker({ value, onChange }: TravelModePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('profile:travel.modeLabel')}>
      <Row role="radiogroup" isWrapping>
        {limits.TravelMode.enum.map(mode => {
          const isSelected = mode === value;
          const color = isSelected ? 'link' : 'text';
          const label = getTravelModeLabel(t, mode);
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={travelModeIcons[mode]} color={color} />
              <Text variant="metaMedium" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    minWidth: 55,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
}));
