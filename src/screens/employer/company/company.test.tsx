import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/builders/account';
import { buildCompany } from '../../../../test/builders/company';
import { buildPlace } from '../../../../test/builders/profile';
import { fillField, pressControl } from '../../../../test/controls';
import { renderEmployerApp } from '../../../../test/employer';
import { listBodies, refuse } from '../../../../test/fakeApi';

const onboardingRoutes = {
  'GET /account': buildUser({ role: 'employer', is_onboarded: false }),
  'GET /places/reverse': buildPlace(),
};

const logoFile = {
  uri: 'file:///cache/logo.jpg',
  name: 'image',
  type: 'image/jpeg',
};
const imagePicker = {
  pickImage: async () => ({ outcome: 'picked', file: logoFile }),
};

async function chooseLogo() {
  await pressControl(/Add a logo/);
  await pressControl(/gallery/i);
  await screen.findByText('Logo chosen');
}

async function fillCompanyForm() {
  await fillField('Company name', 'Arogya Medicals');
  await fillField('Your name', 'Rekha Joshi');
  await pressControl(/current location/);
  await screen.findByText(buildPlace().label);
}

async function editCompany(label, text) {
  await pressControl('Company', 'tab');
  await pressControl('Edit company');
  await fillField(label, text);
  await pressControl('Save');
}

test('onboarding names every missing field', async () => {
  renderEmployerApp(onboardingRoutes);

  await pressControl('Create company');

  expect(
    await screen.findByText(
      'Please check: Company name, Your name, Office address',
    ),
  ).toBeOnTheScreen();
});

test('onboarding shows the refusal of a GSTIN at that field', async () => {
  renderEmployerApp({
    ...onboardingRoutes,
    'POST /company': refuse(422, 'A GSTIN has 15 characters.', 'gstin'),
  });
  await fillCompanyForm();

  await pressControl('Create company');

  expect(
    await screen.findByText('A GSTIN has 15 characters.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('GSTIN: A GSTIN has 15 characters.'),
  ).toBeOnTheScreen();
});

test('onboarding resumes after a restart', async () => {
  const { services } = renderEmployerApp(onboardingRoutes);
  await fillCompanyForm();
  screen.unmount();

  renderEmployerApp(onboardingRoutes, {
    services: { storage: services.storage },
  });

  expect(await screen.findByDisplayValue('Arogya Medicals')).toBeOnTheScreen();
  expect(screen.getByText(buildPlace().label)).toBeOnTheScreen();
});

test('a chosen logo is restored after a restart', async () => {
  const { services } = renderEmployerApp(onboardingRoutes, {
    services: { imagePicker },
  });
  await chooseLogo();
  screen.unmount();

  renderEmployerApp(onboardingRoutes, {
    services: { storage: services.storage },
  });

  expect(await screen.findByLabelText('Company logo')).toHaveProp('source', {
    uri: logoFile.uri,
  });
});

test('a logo whose file cannot be read is removed', async () => {
  renderEmployerApp(onboardingRoutes, { services: { imagePicker } });
  await chooseLogo();

  fireEvent(screen.getByLabelText('Company logo'), 'error');

  expect(await screen.findByText('Add a logo')).toBeOnTheScreen();
});

test('a refused logo does not undo onboarding', async () => {
  renderEmployerApp(
    {
      ...onboardingRoutes,
      'POST /company': buildCompany(),
      'PUT /company/logo': refuse(422, 'Choose a JPEG or PNG.'),
    },
    { services: { imagePicker } },
  );
  await fillCompanyForm();
  await chooseLogo();

  await pressControl('Create company');

  expect(
    await screen.findByText(/The logo was not saved.*Choose a JPEG or PNG/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Your jobs')).toBeOnTheScreen();
});

test.each([
  ['Company name', 'Arogya Pharma'],
  ['GSTIN', '27AAPFU0939F1ZV'],
])(
  'a new %s of a verified company is saved only after a warning',
  async (label, text) => {
    const { requests } = renderEmployerApp({
      'PUT /company': buildCompany({ status: 'pending' }),
    });

    await editCompany(label, text);

    expect(
      await screen.findByText('We will need to verify you again'),
    ).toBeOnTheScreen();
    expect(listBodies(requests, 'PUT /company')).toEqual([]);
    await pressControl('Save anyway');
    await waitFor(() =>
      expect(listBodies(requests, 'PUT /company')).toHaveLength(1),
    );
  },
);

test('a new recruiter name is saved without a warning', async () => {
  renderEmployerApp({ 'PUT /company': request => buildCompany(request.body) });

  await editCompany('Your name', 'Anil Joshi');

  expect(await screen.findByText('Anil Joshi')).toBeOnTheScreen();
});
