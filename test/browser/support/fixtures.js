import { expect, test as base } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { SET_UP_USER_CONTACTS } from '../../../dev/testLogins.js';
import { createAppDriver, createPanelDriver } from './drivers.js';
import { startPreviewServer } from './previewServer.js';
import { advanceServerClock } from './requests.js';

// Every test starts at 2:00 PM in Seoul, the browser's zone.
const START_UTC_HOUR = 5;

export const [DAUGHTER_PHONE, NEIGHBOUR_PHONE] = SET_UP_USER_CONTACTS.map(
  ({ phoneE164 }) => phoneE164,
);

export const test = base.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    const durationMs =
      DAY_MS - (Date.now() % DAY_MS) + START_UTC_HOUR * HOUR_MS;
    await page.request.post('/dev/reset');
    await advanceServerClock(page, durationMs);
    await page.goto('/');
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  panel: ({ page }, provide) => provide(createPanelDriver(page)),
  /** A fresh install. */
  newApp: ({ page }, provide) => provide(createAppDriver(page)),
  /** Home, with a 12-hour cycle, 1 hour of grace and two contacts. */
  app: async ({ newApp, panel }, provide) => {
    await panel.pressButton('Fully set up');
    await newApp.expectState('Active');
    await provide(newApp);
  },
});

export { expect };
