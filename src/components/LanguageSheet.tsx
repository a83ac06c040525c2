import { useTranslation } from 'react-i18next';

import { usePreferences } from '../context/PreferencesContext';
import { languageNames, languages } from '../i18n';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export function LanguageSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('common:language')}>
      <Column role="radiogroup">
        {languages.map(option => (
          <RadioRow
            key={option}
            title={languageNames[option]}
            isSelected={option === language}
            onPress={() => {
              setLanguage(option);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
