import type { Page } from '@playwright/test';

import { demoLogins } from '@berlina/dev/logins';

import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const LIST_PATHS = {
  day: '/day',
  attention: '/attention',
  calendar: '/calendar',
  requests: '/requests',
  clients: '/registries?registry=clients',
  vehicles: '/registries?registry=vehicles',
  quotes: '/billing?show=quotes',
  invoices: '/billing?show=invoices',
  takings: '/billing?show=takings',
  'to-invoice': '/billing/to-invoice',
  'month-end': '/billing/month-end',
  'to-settle': '/billing/to-settle',
  'monthly-report': '/report',
  team: '/settings/team',
  'my-jobs': '/my-jobs',
  'past-jobs': '/past-jobs',
  expenses: '/expenses',
  alerts: '/alerts',
};

const DETAIL_PATHS = {
  job: `/jobs/${UNKNOWN_ID}`,
  absence: `/away/${UNKNOWN_ID}`,
  request: `/requests/${UNKNOWN_ID}`,
  entry: `/registries/clients/${UNKNOWN_ID}`,
  quote: `/quotes/${UNKNOWN_ID}`,
  invoice: `/invoices/${UNKNOWN_ID}`,
  'invoice-editor': `/billing/to-invoice/${UNKNOWN_ID}`,
  'my-job': `/my-jobs/${UNKNOWN_ID}`,
  'job-sheet': `/job-sheets/${UNKNOWN_ID}`,
};

const EMPTY_PATHS = {
  ...LIST_PATHS,
  passengers: '/registries?registry=passengers',
  suppliers: '/registries?registry=suppliers',
  search: '/search',
  unsent: '/unsent',
};

const FETCHING_PATHS = {
  ...LIST_PATHS,
  ...DETAIL_PATHS,
  company: '/settings/company',
  'billing-settings': '/settings/billing',
  'request-sources': '/settings/request-sources',
  invite: '/invite/unknown',
};

/** Changes the route as the Back button does. Unlike `page.goto`, it works offline and does not reload the app. */
async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Every API request but the sign-in gets a 500, so the app caches nothing. */
async function signInToFailingServer(page: Page) {
  await page.route(/\/api\/(?!auth\/login)/, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_error', message: '' } } }),
  );
  await submitSignIn(page, demoLogins.owner);
  await page.getByRole('tab').first().waitFor();
}

scene('empty lists', 'emptyCompany', async ({ page, shoot }) => {
  for (const [name, path] of Object.entries(EMPTY_PATHS)) {
    await navigateInApp(page, path);
    await shoot(`empty-${name}`);
  }
});

scene('unknown ids', 'emptyCompany', async ({ page, shoot }) => {
  for (const [name, path] of Object.entries(DETAIL_PATHS)) {
    await navigateInApp(page, path);
    await shoot(`not-found-${name}`);
  }
});

scene('failed requests', null, async ({ page, shoot }) => {
  await signInToFailingServer(page);
  for (const [name, path] of Object.entries(FETCHING_PATHS)) {
    await navigateInApp(page, path);
    await shoot(`failed-${name}`);
  }
});

scene('offline with an empty cache', null, async ({ page, shoot }) => {
  await signInToFailingServer(page);
  await page.context().setOffline(true);
  await page.unrouteAll();
  for (const [name, path] of Object.entries(FETCHING_PATHS)) {
    await navigateInApp(page, path);
    await shoot(`offline-${name}`);
  }
});
