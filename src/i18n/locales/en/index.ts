import applications from './applications.json';
import auth from './auth.json';
import common from './common.json';
import employer from './employer.json';
import hiring from './hiring.json';
import jobs from './jobs.json';
import map from './map.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import pickers from './pickers.json';
import profile from './profile.json';
import settings from './settings.json';
import wallet from './wallet.json';

export const en = {
  common,
  auth,
  onboarding,
  profile,
  pickers,
  jobs,
  applications,
  map,
  employer,
  hiring,
  wallet,
  notifications,
  settings,
};
