import type { Account } from '../e2e/support/backend';
import { createSeekerWithPayout } from '../e2e/support/builders';
import { REQUEST_TIMEOUT_MS } from '../src/api/client';
import type { App } from './support/app';
import { test } from './support/fixtures';

interface LoadingScreen {
  name: string;
  /** The API paths that supply the screen. */
  paths: RegExp;
  open?(app: App): Promise<void>;
  /** The translation key of the button that repeats the request, if it is not Retry. */
  retryKey?: string;
}

const seekerScreens: LoadingScreen[] = [
  { name: 'launch', paths: /^\/account$/ },
  { name: 'feed', paths: /^\/jobs$/ },
  {
    name: 'map',
    paths: /^\/jobs\/clusters$/,
    open: app => app.tap('jobs:feed.map', 'tab'),
  },
  {
    name: 'job',
    paths: /^\/jobs\/(details|[\w-]{36})$/,
    open: app => app.tapItem('Billing Executive'),
  },
  {
    name: 'applications',
    paths: /^\/applications$/,
    open: app => app.tap('common:tab.applications', 'tab'),
  },
  {
    name: 'invites',
    paths: /^\/invites$/,
    async open(app) {
      await app.tap('common:tab.applications', 'tab');
      await app.tap('applications:invites.tab', 'tab');
    },
  },
  {
    name: 'saved',
    paths: /^\/saved-jobs$/,
    open: app => app.tap('jobs:feed.savedJobs'),
  },
  {
    name: 'refer',
    paths: /^\/(wallet|referrals)$/,
    open: app => app.tap('common:tab.refer', 'tab'),
  },
  {
    name: 'profile',
    paths: /^\/profile$/,
    open: app => app.tap('common:tab.profile', 'tab'),
  },
  {
    name: 'home editor',
    paths: /^\/profile$/,
    open: app => app.tap('jobs:feed.title'),
  },
];

async function openWalletHistory(app: App) {
  await app.tap('common:tab.refer', 'tab');
  await app.tap('wallet:history.open');
}

async function openSettings(app: App) {
  await app.tap('common:tab.profile', 'tab');
  await app.tap('settings:title');
}

const seekerDetailScreens: LoadingScreen[] = [
  {
    name: 'notifications',
    paths: /^\/notifications$/,
    open: app => app.tap('notifications:title'),
  },
  { name: 'history', paths: /^\/wallet\/entries$/, open: openWalletHistory },
  {
    // The form opens with the wallet of the Refer tab, so its only request is the preview.
    name: 'withdrawal form',
    paths: /^\/payouts\/preview$/,
    async open(app) {
      await app.tap('common:tab.refer', 'tab');
      await app.tap('wallet:balance.withdraw');
      await app.fill('wallet:method.upi', 'priya@okaxis');
      await app.tap('common:action.continue');
    },
    retryKey: 'common:action.continue',
  },
  {
    name: 'withdrawal',
    paths: /^\/payouts\/[\w-]{36}$/,
    async open(app) {
      await openWalletHistory(app);
      await app.tap('wallet:history.payouts.tab', 'tab');
      await app.tapItem(/@okaxis/);
    },
  },
  { name: 'settings', paths: /^\/account\/settings$/, open: openSettings },
  {
    name: 'delete account',
    paths: /^\/account\/deletion-preview$/,
    async open(app) {
      await openSettings(app);
      await app.tap('settings:delete.title');
    },
  },
];

const employerScreens: LoadingScreen[] = [
  { name: 'dashboard', paths: /^\/company\/jobs$/ },
  {
    name: 'applicants',
    paths: /\/applications$/,
    open: app => app.tapItem('Billing Executive'),
  },
  {
    name: 'talent',
    paths: /^\/talent$/,
    open: app => app.tap('common:tab.talent', 'tab'),
  },
  {
    name: 'alerts',
    paths: /^\/notifications$/,
    open: app => app.tap('common:tab.alerts', 'tab'),
  },
  {
    name: 'company',
    paths: /^\/company$/,
    open: app => app.tap('common:tab.company', 'tab'),
  },
];

const employerDetailScreens: LoadingScreen[] = [
  {
    name: 'applicant',
    paths: /^\/applications\/[\w-]{36}$/,
    async open(app) {
      await app.tapItem('Billing Executive');
      await app.tapItem('Priya Kale');
    },
  },
  {
    name: 'edit job',
    paths: /^\/company\/jobs\/[\w-]{36}$/,
    async open(app) {
      await app.tap('employer:job.menu');
      await app.tap('employer:action.edit');
    },
  },
];

/** Captures each screen while its requests stall, after they time out, and after they fail. */
async function captureLoadingStates(
  app: App,
  account: Account,
  screens: LoadingScreen[],
) {
  const { page } = app;
  await page.clock.install();
  for (const { name, paths, open, retryKey } of screens) {
    const isScreenRequest = (url: URL) => paths.test(url.pathname);
    await page.route(isScreenRequest, route =>
      app.ignoreRequest(route.request()),
    );
    await app.launch(account);
    await open?.(app);
    await app.capture(`${name} loading`);

    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    await app.capture(`${name} slow`);

    await page.route(isScreenRequest, route =>
      route.fulfill({
        status: 500,
        json: {
          code: 'internal',
          message: app.translate('common:error.unknown'),
        },
      }),
    );
    await app.tap(retryKey ?? 'common:action.retry');
    await app.capture(`${name} error`);
    await page.unrouteAll();
  }
}

test('seeker loading', ({ app, seeker }) =>
  captureLoadingStates(app, seeker, seekerScreens));

test('seeker detail loading', async ({ app, backend }) => {
  const seeker = await createSeekerWithPayout(backend, 300);
  await backend.postDev('/wallet/credit', {
    user_id: seeker.userId,
    amount_inr: 400,
  });
  await captureLoadingStates(app, seeker, seekerDetailScreens);
});

test('employer loading', ({ app, recruiter }) =>
  captureLoadingStates(app, recruiter, employerScreens));

test('employer detail loading', ({ app, recruiter }) =>
  captureLoadingStates(app, recruiter, employerDetailScreens));

test('offline', async ({ app, phone, seeker, recruiter }) => {
  await app.launch(seeker);
  await app.waitUntilIdle();
  await phone.setDeviceState({ isOffline: true });
  await app.capture('feed');
  await app.tapItem('Billing Executive');
  await app.capture('job');
  await app.goBack();
  await app.tap('jobs:feed.map', 'tab');
  await app.capture('map');
  for (const tab of ['applications', 'refer', 'profile']) {
    await app.tap(`common:tab.${tab}`, 'tab');
    await app.capture(tab);
  }

  await app.launch(recruiter);
  await app.tapItem('Billing Executive');
  await app.waitUntilIdle();
  await phone.setDeviceState({ isOffline: true });
  await app.capture('applicants');
  await app.goBack();
  await app.capture('dashboard');
  await app.tap('employer:dashboard.postJob');
  await app.capture('new job');
});

test('recovery', async ({ app, page, seeker }) => {
  // An application without a job makes its card throw while rendering.
  await page.route('**/applications', route =>
    route.fulfill({
      json: { items: [{ id: '1' }], total_count: 1, next_cursor: null },
    }),
  );
  await app.launch(seeker);
  await app.tap('common:tab.applications', 'tab');
  await app.capture('render error');
});
