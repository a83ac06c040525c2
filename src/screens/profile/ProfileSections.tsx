import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Profile, User } from '../../api/schema';
import { ListRow, ListSection } from '../../components/ListRow';
import { getTravelModePhrase } from '../../components/travelModes';
import { formatRupees } from '../../utils/format';
import { getLocalityAndCity } from '../../utils/placeLabel';

const NAMED_SKILL_COUNT = 2;

export function AreaSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('profile:section.area')}>
      <ListRow
        icon="home-map-marker"
        title={t('profile:home.title')}
        hint={
          profile.home_label
            ? getLocalityAndCity(profile.home_label)
            : t('profile:home.missing')
        }
        onPress={() => navigation.navigate('EditHome')}
      />
      <ListRow
        icon="map-marker-radius-outline"
        title={t('profile:travel.title')}
        hint={t('profile:travel.summary', {
          distance: profile.radius_km,
          mode: getTravelModePhrase(t, profile.travel_mode),
        })}
        onPress={() => navigation.navigate('EditTravel')}
      />
    </ListSection>
  );
}

export function OfferSection({
  profile,
  user,
}: {
  profile: Profile;
  user?: User;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('profile:section.offer')}>
      <ListRow
        icon="lightning-bolt-outline"
        title={t('profile:skills.title')}
        hint={summarizeSkills(t, profile.skills)}
        onPress={() => navigation.navigate('EditSkills')}
      />
      <ListRow
        icon="briefcase-outline"
        title={t('profile:experience.title')}
        hint={t('common:years', { count: profile.experience_years })}
        onPress={() => navigation.navigate('EditExperience')}
      />
      <ListRow
        icon="currency-inr"
        title={t('profile:salary.title')}
        hint={summarizeSalary(t, profile)}
        onPress={() => navigation.navigate('EditSalary')}
      />
      <ListRow
        icon="account-outline"
        title={t('profile:contact.title')}
        hint={summarizeEmail(t, profile.email, user?.is_email_confirmed)}
        onPress={() => navigation.navigate('EditContact')}
      />
    </ListSection>
  );
}

function summarizeSkills(t: TFunction, skills: string[]): string {
  const names = skills.slice(0, NAMED_SKILL_COUNT).join(', ');
  const otherCount = skills.length - NAMED_SKILL_COUNT;
  return otherCount > 0
    ? t('profile:skills.summary', { names, otherCount })
    : names;
}

function summarizeSalary(t: TFunction, profile: Profile): string {
  const jobTypes = profile.job_types.map(type => t(`common:jobType.${type}`));
  return t('profile:salary.summary', {
    salary: formatRupees(profile.expected_salary),
    jobTypes: jobTypes.join(', ') || t('profile:jobTypes.any'),
  });
}

function summarizeEmail(
  t: TFunction,
  email?: string,
  isConfirmed?: boolean,
): string {
  if (!email) {
    return t('profile:email.missing');
  }
  return isConfirmed ? t('profile:email.confirmed', { email }) : email;
}
