import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../api/errors';
import { useCreateProfile } from '../../api/profile';
import { useCheckReferralCode } from '../../api/referrals';
import { usePendingReferralCode } from '../../context/PendingLinkContext';
import { useSession } from '../../context/SessionContext';
import {
  type ProfileFormValues,
  setProfileError,
  toProfileInput,
} from '../profile/form/profileForm';
import {
  type OnboardingDraft,
  removeDraft,
  saveDraft,
  type Step,
  steps,
} from './onboardingDraft';

/** The fields that the server can refuse for a reason that the form does not check. */
const refusableFields: [keyof ProfileFormValues, Step][] = [
  ['name', 'work'],
  ['skills', 'work'],
  ['expected_salary', 'work'],
  ['email', 'work'],
  ['referrer_code', 'work'],
  ['home', 'home'],
];

/** Holds the form and the current step, and stores both after every change. */
export function useOnboarding(draft: OnboardingDraft) {
  const { accountStorage } = useSession();
  const form = useForm({ defaultValues: draft.values });
  const [step, setStep] = useState(draft.step);
  const linkCode = usePendingReferralCode();
  const checkReferralCode = useCheckReferralCode();
  const createProfile = useCreateProfile();

  useEffect(() => {
    const save = () =>
      saveDraft(accountStorage, { step, values: form.getValues() });
    save();
    return form.subscribe({ formState: { values: true }, callback: save });
  }, [accountStorage, form, step]);

  useEffect(() => {
    if (linkCode && form.getValues('referrer_code') === '') {
      form.setValue('referrer_code', linkCode);
    }
  }, [form, linkCode]);

  // A refused field can take the focus, and so scroll into view, only once its step is mounted.
  useEffect(() => {
    const refusedField = findRefusedField(form);
    if (refusedField) {
      form.setFocus(refusedField[0]);
    }
  }, [form, step]);

  async function submitWork({ referrer_code: code }: ProfileFormValues) {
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

  async function submitProfile(values: ProfileFormValues) {
    try {
      await createProfile.mutateAsync(toProfileInput(values));
    } catch (error) {
      setProfileError(form, error);
      setStep(findRefusedField(form)?.[1] ?? step);
      return;
    }
    await removeDraft(accountStorage);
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

function findRefusedField(form: UseFormReturn<ProfileFormValues>) {
  return refusableFields.find(([name]) => form.getFieldState(name).invalid);
}
