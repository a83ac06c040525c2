import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { EmailField, NameField } from './form/ContactFields';
import { HomeField } from './form/HomeField';
import { TravelFields } from './form/TravelFields';
import {
  ExperienceField,
  JobTypesField,
  SalaryField,
  SkillsField,
} from './form/WorkFields';
import { ProfileEditor } from './ProfileEditor';

export function EditHomeScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor
      title={t('profile:home.title')}
      fieldNames={['home_lat', 'home_lng', 'home_label']}
    >
      <HomeField />
      <Notice icon="shield-lock-outline" message={t('onboarding:home.body')} />
    </ProfileEditor>
  );
}

export function EditTravelScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor
      title={t('profile:travel.title')}
      fieldNames={['radius_km', 'travel_mode', 'current_commute_minutes']}
    >
      <TravelFields />
    </ProfileEditor>
  );
}

export function EditSkillsScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('profile:skills.title')} fieldNames={['skills']}>
      <SkillsField />
      <Notice icon="lightbulb-outline" message={t('profile:skills.purpose')} />
    </ProfileEditor>
  );
}

export function EditExperienceScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor
      title={t('profile:experience.title')}
      fieldNames={['experience_years']}
    >
      <ExperienceField />
      <Notice
        icon="lightbulb-outline"
        message={t('profile:experience.purpose')}
      />
    </ProfileEditor>
  );
}

export function EditSalaryScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor
      title={t('profile:salary.title')}
      fieldNames={['expected_salary', 'job_types']}
    >
      <SalaryField />
      <JobTypesField />
      <Notice icon="lightbulb-outline" message={t('profile:salary.purpose')} />
    </ProfileEditor>
  );
}

export function EditContactScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor
      title={t('profile:contact.title')}
      fieldNames={['name', 'email']}
    >
      <NameField />
      <EmailField />
      <Notice
        icon="shield-lock-outline"
        message={t('profile:contact.purpose')}
      />
    </ProfileEditor>
  );
}
