import type { AccountStorage } from '../../context/accountStorage';
import {
  emptyProfileForm,
  type ProfileFormValues,
} from '../profile/form/profileForm';

const DRAFT_KEY = 'seekerOnboarding';

export const steps = ['work', 'home', 'travel'] as const;

export type Step = (typeof steps)[number];

export interface OnboardingDraft {
  step: Step;
  values: ProfileFormValues;
}

const emptyDraft: OnboardingDraft = { step: 'work', values: emptyProfileForm };

/** Returns the empty draft when none is stored, or the stored one cannot be read. */
export async function loadDraft(
  storage: AccountStorage,
): Promise<OnboardingDraft> {
  try {
    const storedText = await storage.getItem(DRAFT_KEY);
    return storedText ? JSON.parse(storedText) : emptyDraft;
  } catch {
    return emptyDraft;
  }
}

export function saveDraft(storage: AccountStorage, draft: OnboardingDraft) {
  return storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}

export function removeDraft(storage: AccountStorage) {
  return storage.removeItem(DRAFT_KEY);
}
