import { test } from './support/fixtures';

test('sign-in', async ({ app, page, backend }) => {
  await app.launch();
  await app.captureScrolling('welcome');
  await page.getByRole('button').first().click();
  await app.captureModal('language');
  await app.fill('auth:welcome.phone', '12345');
  await app.tap('auth:welcome.submit');
  await app.capture('number refused');

  const number = backend.allocatePhone();
  await app.fill('auth:welcome.phone', number);
  await app.tap('auth:welcome.submit');
  await app.capture('code');
  const code = await backend.readOtpCode(number);
  await app.fill('auth:code.label', code === '111111' ? '222222' : '111111');
  await app.capture('code refused');
  await app.fill('auth:code.label', code);
  await app.capture('role');
  await app.tap('auth:role.seeker.title');
  await app.captureModal('role confirmation');
});

test('seeker onboarding', async ({ app, phone, backend }) => {
  await app.launch(await backend.signUp('seeker'));
  await app.captureScrolling('work');
  await app.tap('common:action.continue');
  await app.capture('work refused');
  await app.tap('common:action.signOut');
  await app.captureModal('sign out');
  await app.fill('profile:name.label', 'Priya Kale');
  await app.fill('profile:skills.label', 'Tally');
  await app.capture('skill search');
  await phone.tap(/Tally|टैली|टॅली|ಟ್ಯಾಲಿ/, 'checkbox');
  await phone.tap('₹18,000', 'radio');
  await app.tap('common:action.continue');

  await app.capture('home');
  await phone.setDeviceState({ locationPermission: 'blocked' });
  await app.tap('pickers:location.useGps');
  await app.capture('location blocked');
  await app.fill('pickers:location.searchLabel', 'Kothrud');
  await app.capture('home search');
  await app.tapItem('Kothrud');
  await app.captureScrolling('home chosen');
  await app.tap('common:action.continue');
  await app.captureScrolling('travel');
});

test('employer onboarding', async ({ app, backend }) => {
  await app.launch(await backend.signUp('employer'));
  await app.captureScrolling('company');
  await app.tap('employer:onboarding.submit');
  await app.capture('company refused');

  await app.launch(await backend.signIn('9000000003'));
  await app.capture('pending dashboard');
  await app.tapItem('Counter Assistant');
  await app.capture('pending applicants');
  await app.goBack();
  await app.tap('common:tab.talent', 'tab');
  await app.capture('pending talent');
  await app.tap('common:tab.company', 'tab');
  await app.capture('pending company');
});
