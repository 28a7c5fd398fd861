import { createAppDriver, createPanelDriver } from './drivers.js';
import { test as base } from './fixtures.js';

export const test = base.extend({
  /** Another device, signed in to the account of `app` after it. */
  secondPhone: async ({ app, browser }, provide) => {
    await app.expectState('Active');
    const page = await browser.newPage();
    const phone = {
      page,
      app: createAppDriver(page),
      panel: createPanelDriver(page),
    };
    await page.goto('/');
    await phone.panel.pressButton('Fully set up');
    await phone.app.expectState('Active');
    await provide(phone);
    await page.close();
  },
});
