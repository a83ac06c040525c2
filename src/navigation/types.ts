import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SeekerTabParams = {
  Jobs: undefined;
  Applications: { section?: 'applied' | 'invites' | 'saved' } | undefined;
  Refer: undefined;
  Profile: undefined;
};

export type EmployerTabParams = {
  Dashboard: undefined;
  /** A null jobId searches by skills alone. */
  Talent: { jobId?: string | null } | undefined;
  Alerts: undefined;
  Company: undefined;
};

export type ArticleName = 'help' | 'privacy' | 'terms' | 'about';

export type RootStackParams = {
  Welcome: undefined;
  Code: { phone: string; resendAfterSeconds: number };
  RoleChoice: undefined;

  SeekerOnboarding: undefined;
  SeekerTabs: NavigatorScreenParams<SeekerTabParams> | undefined;
  JobSearch: undefined;
  JobDetail: { jobId: string };
  EditHome: undefined;
  EditTravel: undefined;
  EditSkills: undefined;
  EditExperience: undefined;
  EditSalary: undefined;
  EditContact: undefined;
  WalletHistory: undefined;
  PayoutSetup: undefined;
  PayoutDetail: { payoutId: string };

  EmployerOnboarding: undefined;
  EmployerTabs: NavigatorScreenParams<EmployerTabParams> | undefined;
  EditCompany: undefined;
  PostJob: undefined;
  EditJob: { jobId: string; isDuplicate?: boolean };
  Applicants: { jobId: string };
  ApplicantDetail: { applicationId: string };

  Notifications: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Article: { name: ArticleName };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
