import { useTranslation } from 'react-i18next';

import { RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import type { DialogProps } from '../../components/useDialog';
import { usePreferences } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';

const appearanceOptions = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceSheet({ isVisible, onClose }: DialogProps) {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences();
  const toast = useToast();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('settings:appearance.title')}
    >
      <Column role="radiogroup">
        {appearanceOptions.map(({ value, icon }) => (
          <RadioRow
            key={value}
            icon={icon}
            title={t(`settings:appearance.${value}`)}
            isSelected={value === appearance}
            onPress={() => {
              setAppearance(value).catch(toast.showStorageError);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
