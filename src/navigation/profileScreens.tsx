import {
  EditContactScreen,
  EditExperienceScreen,
  EditHomeScreen,
  EditSalaryScreen,
  EditSkillsScreen,
  EditTravelScreen,
} from '../screens/profile/EditScreens';
import { RootStack } from './RootStack';

export function renderProfileScreens() {
  return (
    <>
      <RootStack.Screen name="EditHome" component={EditHomeScreen} />
      <RootStack.Screen name="EditTravel" component={EditTravelScreen} />
      <RootStack.Screen name="EditSkills" component={EditSkillsScreen} />
      <RootStack.Screen
        name="EditExperience"
        component={EditExperienceScreen}
      />
      <RootStack.Screen name="EditSalary" component={EditSalaryScreen} />
      <RootStack.Screen name="EditContact" component={EditContactScreen} />
    </>
  );
}
