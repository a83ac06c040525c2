import type { Page } from '@playwright/test';

import { createSeeker } from './support/builders';
import { expect, test } from './support/fixtures';

const PHONE_SIZE = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 270;
const FULLY_VISIBLE = { ratio: 0.99 };

test.use({ viewport: PHONE_SIZE });

/** Shrinks the screen as KeyboardAvoidingView does on a phone. */
function showKeyboard(page: Page) {
  return page.setViewportSize({
    ...PHONE_SIZE,
    height: PHONE_SIZE.height - KEYBOARD_HEIGHT,
  });
}

test('the number and Get code stay above the keyboard', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await page.getByLabel('Mobile number').click();

  await showKeyboard(page);

  await expect(page.getByRole('button', { name: 'Get code' })).toBeInViewport(
    FULLY_VISIBLE,
  );
  await expect(page.getByLabel('Mobile number')).toBeInViewport(FULLY_VISIBLE);
});

test('the code boxes stay above the keyboard', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch();
  await page.getByLabel('Mobile number').fill(backend.allocatePhone());
  await phone.tap('Get code');
  await page.getByLabel('6-digit code').click();

  await showKeyboard(page);

  await expect(page.getByLabel('6-digit code')).toBeInViewport(FULLY_VISIBLE);
});

test('skill suggestions stay above the keyboard', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await backend.signUp('seeker'));
  await page.getByLabel('Your skills').fill('billing');

  await showKeyboard(page);

  await expect(
    page.getByRole('checkbox', { name: /^Billing$/ }),
  ).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByLabel('Your skills')).toBeInViewport(FULLY_VISIBLE);
});

test('a field in a sheet stays above the keyboard', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await createSeeker(backend));
  await phone.tap(/% match/);
  await phone.tap(/^Report/);
  const note = page.getByRole('dialog').getByRole('textbox');
  await note.click();

  await showKeyboard(page);

  await expect(note).toBeInViewport({ ratio: 0.5 });
});
