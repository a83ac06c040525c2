import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ArticleName, RootScreenProps } from '../../navigation/types';
import { AccountSection } from './AccountSection';
import { NotificationSwitches } from './NotificationSwitches';
import { PhoneSection } from './PhoneSection';

const articleLinks: { name: ArticleName; icon: IconName }[] = [
  { name: 'help', icon: 'help-circle-outline' },
  { name: 'privacy', icon: 'shield-lock-outline' },
  { name: 'terms', icon: 'file-document-outline' },
  { name: 'about', icon: 'information-outline' },
];

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings:title')} />}>
      <ScrollContent>
        <NotificationSwitches />
        <PhoneSection />
        <ListSection title={t('settings:section.support')}>
          {articleLinks.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings:${name}.title`)}
              onPress={() => navigation.navigate('Article', { name })}
            />
          ))}
        </ListSection>
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
