import { screen, userEvent } from '@testing-library/react-native';

import { buildUser } from './builders/account';
import { buildCompany, buildCompanyJob } from './builders/company';
import { buildPage } from './builders/jobs';
import type { RecordedRequest, Routes } from './fakeApi';
import { renderApp } from './render';

/** The answers for a verified company that has one open job. */
export const employerRoutes: Routes = {
  'GET /account': buildUser({ role: 'employer' }),
  'GET /company': buildCompany(),
  'GET /company/jobs': buildPage([buildCompanyJob()]),
  'GET /company/jobs/job-1': buildCompanyJob(),
  'GET /notifications': { ...buildPage([]), unread_count: 0 },
  'GET /skills': buildPage([{ id: 'billing', label: 'Billing' }]),
  'GET /talent/counts': { within_5_km: 12, within_10_km: 86 },
};

export function renderEmployerApp(
  routes: Routes = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({ ...options, routes: { ...employerRoutes, ...routes } });
}

/** Waits for the control and presses it. Of several with that name, the last is in the topmost dialog. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls[controls.length - 1]);
}

export function listBodies(requests: RecordedRequest[], route: string) {
  return requests
    .filter(request => request.route === route)
    .map(request => request.body);
}
