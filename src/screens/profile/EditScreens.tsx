import { useTranslation } from 'react-i18next';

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
    </ProfileEditor>
  );
}
