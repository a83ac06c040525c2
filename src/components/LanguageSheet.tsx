import { useTranslation } from 'react-i18next';

import { usePreferences } from '../context/PreferencesContext';
import { useToast } from '../context/ToastContext';
import { languageNames, languages } from '../i18n';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import type { DialogProps } from './useDialog';

export function LanguageSheet({ isVisible, onClose }: DialogProps) {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const toast = useToast();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('common:language')}>
      <Column role="radiogroup">
        {languages.map(option => (
          <RadioRow
            key={option}
            title={languageNames[option]}
            isSelected={option === language}
            onPress={() => {
              setLanguage(option).catch(toast.showStorageError);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
