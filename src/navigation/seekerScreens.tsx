import { RootStack } from './RootStack';
import { SeekerTabs } from './SeekerTabs';

export function renderSeekerScreens() {
  return (
    <>
      <RootStack.Screen name="SeekerTabs" component={SeekerTabs} />
    </>
  );
}
