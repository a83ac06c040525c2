import { buildUser } from './builders/account';
import { buildCompany, buildCompanyJob } from './builders/company';
import { buildPage } from './builders/jobs';
import type { Routes } from './fakeApi';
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
