import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow, ListSection } from '../../components/ListRow';
import { usePreferences } from '../../context/PreferencesContext';
import { languageNames } from '../../i18n';
import { AppearanceSheet } from './AppearanceSheet';
import { LocationPermissionRow } from './LocationPermissionRow';

/** The settings that belong to the phone, and so work offline. */
export function PhoneSection() {
  const { t } = useTranslation();
  const { language, appearance } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <ListSection title={t('settings:section.phone')}>
      <LocationPermissionRow />
      <ListRow
        icon="translate"
        title={t('common:language')}
        hint={languageNames[language]}
        onPress={() => setOpenSheet('language')}
      />
      <ListRow
        icon="theme-light-dark"
        title={t('settings:appearance.title')}
        hint={t(`settings:appearance.${appearance}`)}
        onPress={() => setOpenSheet('appearance')}
      />
      <LanguageSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
      />
      <AppearanceSheet
        isVisible={openSheet === 'appearance'}
        onClose={closeSheet}
      />
    </ListSection>
  );
}
