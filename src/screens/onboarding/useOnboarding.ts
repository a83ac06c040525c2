import { useEffect } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../api/errors';
import { useCreateProfile } from '../../api/profile';
import { useCheckReferralCode } from '../../api/referrals';
import { usePendingReferralCode } from '../../context/PendingLinkContext';
import { setServerError } from '../../utils/setServerError';
import { useFormDraft } from '../../utils/useFormDraft';
import {
  emptyProfileForm,
  type ProfileFormValues,
  toFormError,
  toProfileInput,
} from '../profile/form/profileForm';

export const steps = ['work', 'home', 'travel'] as const;

export type Step = (typeof steps)[number];

/** The step is a form value, so that the draft restores it too. */
interface OnboardingValues extends ProfileFormValues {
  step: Step;
}

/** The fields that the server can refuse for a reason that the form does not check. */
const refusableFields: { name: keyof ProfileFormValues; step: Step }[] = [
  { name: 'name', step: 'work' },
  { name: 'skills', step: 'work' },
  { name: 'email', step: 'work' },
  { name: 'referrer_code', step: 'work' },
  { name: 'home', step: 'home' },
];

function findRefusedField(form: UseFormReturn<OnboardingValues>) {
  return refusableFields.find(({ name }) => form.getFieldState(name).invalid);
}

export function useOnboarding() {
  const form = useForm<OnboardingValues>({
    defaultValues: { ...emptyProfileForm, step: 'work' },
  });
  const { value: step, onChange: setStep } = useController({
    control: form.control,
    name: 'step',
  }).field;
  const { isLoading, isRestored, finishDraft } = useFormDraft(
    'seekerOnboarding',
    form,
  );
  const linkCode = usePendingReferralCode();
  const checkReferralCode = useCheckReferralCode();
  const createProfile = useCreateProfile();

  // Restoring the draft replaces every value, so the code is filled in again afterwards.
  useEffect(() => {
    if (linkCode && form.getValues('referrer_code') === '') {
      form.setValue('referrer_code', linkCode);
    }
  }, [form, linkCode, isRestored]);

  // A refused field can take the focus, and so scroll into view, only once its step is mounted.
  useEffect(() => {
    const refusedField = findRefusedField(form);
    if (refusedField?.step === step) {
      form.setFocus(refusedField.name);
    }
  }, [form, step]);

  async function submitWork({ referrer_code: code }: OnboardingValues) {
    try {
      if (code.trim() !== '') {
        await checkReferralCode.mutateAsync(code);
      }
    } catch (error) {
      // A lost connection does not block the step, because the final save checks the code again.
      if (error instanceof ApiError) {
        const { message } = error;
        form.setError('referrer_code', { message }, { shouldFocus: true });
        return;
      }
    }
    setStep('home');
  }

  async function submitProfile({
    step: lastStep,
    ...values
  }: OnboardingValues) {
    try {
      await createProfile.mutateAsync(toProfileInput(values));
      finishDraft();
    } catch (error) {
      setServerError(form, toFormError(error));
      setStep(findRefusedField(form)?.step ?? lastStep);
    }
  }

  const submitHandlers = {
    work: submitWork,
    home: async () => setStep('travel'),
    travel: submitProfile,
  };
  const previousStep: Step | undefined = steps[steps.indexOf(step) - 1];

  return {
    form,
    step,
    /** True until the saved step and values have been read. */
    isLoading,
    /** Validates the mounted fields, which are those of the current step. */
    submitStep: form.handleSubmit(submitHandlers[step]),
    /** Undefined on the first step. */
    goBack: previousStep && (() => setStep(previousStep)),
    skipHome() {
      form.clearErrors('home');
      setStep('travel');
    },
  };
}
