import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow, ListSection, RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { languageNames } from '../../i18n';

const appearanceOptions = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

/** The settings that belong to the phone, and so work offline. */
export function PhoneSection() {
  const { t } = useTranslation();
  const { language, appearance, setAppearance } = usePreferences();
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
      <Sheet
        isVisible={openSheet === 'appearance'}
        onClose={closeSheet}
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
                setAppearance(value);
                closeSheet();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </ListSection>
  );
}

function LocationPermissionRow() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  // A query checks again when the user returns from the system settings.
  const { data: status, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => permissions.check('location'),
    networkMode: 'always',
    staleTime: 0,
  });

  async function changePermission() {
    // iOS lists a permission in its settings only after the app has asked for it once.
    if (
      status !== 'denied' ||
      (await permissions.request('location')) !== 'granted'
    ) {
      await permissions.openSettings();
    }
    refetch();
  }

  return (
    <ListRow
      icon="map-marker-outline"
      title={t('settings:location.title')}
      hint={
        status &&
        t(`settings:location.${status === 'blocked' ? 'denied' : status}`)
      }
      accessory={<Icon name="open-in-new" size={20} color="textSecondary" />}
      onPress={changePermission}
    />
  );
}
