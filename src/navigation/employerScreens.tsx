import type { User } from '../api/schema';
import { ApplicantDetailScreen } from '../screens/employer/applicants/ApplicantDetailScreen';
import { ApplicantsScreen } from '../screens/employer/applicants/ApplicantsScreen';
import { EditCompanyScreen } from '../screens/employer/company/EditCompanyScreen';
import { EmployerOnboardingScreen } from '../screens/employer/company/EmployerOnboardingScreen';
import { EditJobScreen } from '../screens/employer/jobForm/EditJobScreen';
import { PostJobScreen } from '../screens/employer/jobForm/PostJobScreen';
import { EmployerTabs } from './EmployerTabs';
import { RootStack } from './RootStack';

export function renderEmployerScreens(user: User) {
  if (!user.is_onboarded) {
    return (
      <RootStack.Screen
        name="EmployerOnboarding"
        component={EmployerOnboardingScreen}
      />
    );
  }
  return (
    <>
      <RootStack.Screen name="EmployerTabs" component={EmployerTabs} />
      <RootStack.Screen name="EditCompany" component={EditCompanyScreen} />
      <RootStack.Screen name="PostJob" component={PostJobScreen} />
      <RootStack.Screen name="EditJob" component={EditJobScreen} />
      <RootStack.Screen name="Applicants" component={ApplicantsScreen} />
      <RootStack.Screen
        name="ApplicantDetail"
        component={ApplicantDetailScreen}
      />
    </>
  );
}
