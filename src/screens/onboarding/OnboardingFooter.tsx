import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getJobCount } from '../../api/histogram';
import { Button, type ButtonProps } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SwitchRow } from '../../components/ListRow';
import { WriteButton } from '../../components/WriteButton';
import { formatNumber } from '../../utils/format';
import type { ProfileFormValues } from '../profile/form/profileForm';
import { useHomeHistogram } from '../profile/form/TravelFields';
import type { Step } from './useOnboarding';

interface OnboardingFooterProps {
  step: Step;
  onSubmit(): void;
  onSkipHome(): void;
}

export function OnboardingFooter({
  step,
  onSubmit,
  onSkipHome,
}: OnboardingFooterProps) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState<ProfileFormValues>();
  const home = useWatch<ProfileFormValues, 'home'>({ name: 'home' });
  if (step === 'travel') {
    return (
      <>
        <ErrorMessage message={errors.root?.message} />
        <ShowJobsButton isBusy={isSubmitting} onPress={onSubmit} />
      </>
    );
  }
  return (
    <>
      {step === 'home' && home && <DiscoverableSwitch />}
      <Button
        label={t('common:action.continue')}
        isBusy={isSubmitting}
        onPress={onSubmit}
      />
      {step === 'home' && !home && (
        <Button
          variant="text"
          label={t('onboarding:home.skip')}
          onPress={onSkipHome}
        />
      )}
    </>
  );
}

/** In the footer, because below the map it would be out of view on a small phone. */
function DiscoverableSwitch() {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'discoverable'>({
    name: 'discoverable',
  });
  return (
    <SwitchRow
      title={t('onboarding:home.discoverable')}
      hint={t('profile:discoverable.hint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function ShowJobsButton(props: Omit<ButtonProps, 'label'>) {
  const { t } = useTranslation();
  const histogram = useHomeHistogram().data;
  const radiusKm = useWatch<ProfileFormValues, 'radius_km'>({
    name: 'radius_km',
  });
  const count = histogram ? getJobCount(histogram, radiusKm) : 0;
  const label =
    count > 0
      ? t('onboarding:travel.showJobs', { count, number: formatNumber(count) })
      : t('onboarding:travel.finish');
  return <WriteButton {...props} label={label} />;
}
