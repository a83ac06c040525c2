import { expect } from '@playwright/test';

import type { Backend } from './backend';
import type { Phone } from './phone';

/** Signs in from Welcome with the code that the server sends to number. */
export async function signInWithCode(
  phone: Phone,
  backend: Backend,
  number: string,
) {
  const { page } = phone;
  await page.getByLabel('Mobile number').fill(number);
  await phone.tap('Get code');
  await expect(page.getByText('Enter the code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await backend.readOtpCode(number));
}

/** Fills the required fields of the first step of seeker onboarding. */
export async function fillWorkStep(phone: Phone) {
  await phone.page.getByLabel('Your name').fill('Priya Kale');
  await phone.page.getByLabel('Your skills').fill('billing');
  await phone.tap(/^Billing$/, 'checkbox');
  await phone.tap('₹18,000', 'radio');
}

/** Answers an open PhotoSourceSheet with a file from the gallery. */
export async function pickFromGallery(phone: Phone, buffer: Buffer) {
  const chooserEvent = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from gallery');
  const chooser = await chooserEvent;
  await chooser.setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}
