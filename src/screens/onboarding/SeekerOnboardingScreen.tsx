import type { ComponentType } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsSmallScreen } from '../../theme';
import { HomeField } from '../profile/form/HomeField';
import { TravelFields } from '../profile/form/TravelFields';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingHeader } from './OnboardingHeader';
import { type Step, useOnboarding } from './useOnboarding';
import { WorkStep } from './WorkStep';

const stepComponents: Record<Step, ComponentType> = {
  work: WorkStep,
  home: HomeField,
  travel: TravelFields,
};

export function SeekerOnboardingScreen() {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const { form, step, isLoading, submitStep, goBack, skipHome } =
    useOnboarding();
  const home = useWatch({ control: form.control, name: 'home' });
  if (isLoading) {
    return <Screen>{null}</Screen>;
  }
  const StepComponent = stepComponents[step];
  // The map ends the home step, and is below the fold on a small phone.
  const pinKey =
    step === 'home' && home ? `${home.lat},${home.lng}` : undefined;
  return (
    <FormProvider {...form}>
      <Screen
        header={<OnboardingHeader step={step} onBack={goBack} />}
        footer={
          <OnboardingFooter
            step={step}
            onSubmit={submitStep}
            onSkipHome={skipHome}
          />
        }
      >
        <ScrollContent key={step} isForm scrollToEndKey={pinKey}>
          <Column>
            <Text role="heading" variant={isSmallScreen ? 'section' : 'title'}>
              {t(`onboarding:${step}.title`)}
            </Text>
            <Text
              variant={isSmallScreen ? 'meta' : 'body'}
              color="textSecondary"
            >
              {t(`onboarding:${step}.body`)}
            </Text>
          </Column>
          <StepComponent />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
