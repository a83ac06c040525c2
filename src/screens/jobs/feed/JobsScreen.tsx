import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../../api/profile';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { getHome } from '../getHome';
import { FeedHeader } from './FeedHeader';
import { JobFeed } from './JobFeed';

/** Jobs Near Me. */
export function JobsScreen() {
  const profile = useProfile();
  const home = getHome(profile.data);
  if (profile.data && home) {
    return <JobFeed profile={profile.data} home={home} />;
  }
  return (
    <Screen hasColoredHeader header={<FeedHeader profile={profile.data} />}>
      <QueryView query={profile}>{() => <HomePrompt />}</QueryView>
    </Screen>
  );
}

function HomePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="home-search"
        satelliteIcon="briefcase"
        title={t('jobs:noHome.title')}
        message={t('jobs:noHome.body')}
      >
        <Button
          label={t('jobs:noHome.action')}
          onPress={() => navigation.navigate('EditHome')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
