import { JobDetailScreen } from '../screens/jobs/detail/JobDetailScreen';
import { JobSearchScreen } from '../screens/jobs/feed/JobSearchScreen';
import { RootStack } from './RootStack';
import { SeekerTabs } from './SeekerTabs';

export function renderSeekerScreens() {
  return (
    <>
      <RootStack.Screen name="SeekerTabs" component={SeekerTabs} />
      <RootStack.Screen
        name="JobSearch"
        component={JobSearchScreen}
        options={{ animation: 'fade' }}
      />
      <RootStack.Screen name="JobDetail" component={JobDetailScreen} />
    </>
  );
}
