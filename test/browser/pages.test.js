// The server-rendered pages.
import AxeBuilder from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';
import { parseSignInCode } from '@stillwell/domain';

import {
  createMonitoredUser,
  getWrongCode,
  USER_PHONE,
} from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { SCREENSHOT_DIRECTORY } from './support/screenshots.js';

const OPERATOR_NAME = 'Example Care Association';

const test = base.extend({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await startTestServer({ OPERATOR_NAME });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
});

test.use({ viewport: { width: 320, height: 568 } });

const auditPage = async (page, screenshotName) => {
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/pages/${screenshotName}.png`,
    fullPage: true,
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  expect(violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width,
  );
};

const submitNumber = async (page, phoneInput) => {
  await page.getByLabel('Phone number of your account').fill(phoneInput);
  await page.getByRole('button', { name: 'Text me a code' }).click();
};

const submitCode = async (page, code) => {
  await page.getByLabel('Code from the text').fill(code);
  await page.getByRole('button', { name: 'Delete my account now' }).click();
};

const requestCodeOnPage = async (page, server) => {
  await submitNumber(page, '(201) 555-0100');
  await expect(
    page.getByText('We texted a code to +1 201 555 0100.'),
  ).toBeVisible();
  return parseSignInCode(server.smsSender.listTexts(USER_PHONE).at(-1));
};

const expectTitle = (page, title) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

test('/privacy is styled and accessible, and names the operator and the rights of contacts', async ({
  page,
}) => {
  await page.goto('/privacy');
  await expect(page.getByRole('main')).toContainText(OPERATOR_NAME);
  await expect(
    page.getByText('have it corrected, or be removed'),
  ).toContainText('support@example.com');
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    'rgb(15, 23, 42)',
  );
  expect(await page.evaluate(() => document.compatMode)).toBe('CSS1Compat');
  await auditPage(page, 'privacy');
});

test('a chosen language persists across links and forms', async ({ page }) => {
  await page.goto('/privacy');
  await page.getByRole('link', { name: '한국어' }).click();
  await expect(page).toHaveURL('/privacy?lang=ko');
  await page.getByRole('main').getByRole('link').click();
  await expect(page.locator('option:checked')).toHaveText('미국 (+1)');
  await page.getByRole('textbox').fill(USER_PHONE);
  await page.getByRole('button').click();
  await expect(page.locator('[name=code]')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('every step and error of /delete-account is accessible', async ({
  page,
  server,
}) => {
  await createMonitoredUser(server);
  await page.goto('/delete-account');
  await auditPage(page, 'number');

  await submitNumber(page, '555');
  await expect(page.getByRole('alert')).toContainText('too short');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveValue('555');
  await auditPage(page, 'number-error');

  const code = await requestCodeOnPage(page, server);
  await expect(page.getByRole('heading')).toBeInViewport();
  await auditPage(page, 'code');

  await submitCode(page, getWrongCode(code));
  await expect(page.getByRole('textbox')).toHaveAccessibleDescription(
    /not right/,
  );
  await auditPage(page, 'code-error');

  await submitCode(page, code);
  await expectTitle(page, 'Your account is deleted');
  await auditPage(page, 'deleted');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('/delete-account deletes an account', async ({ page, server }) => {
    const client = await createMonitoredUser(server);
    await page.goto('/delete-account');
    await submitCode(page, await requestCodeOnPage(page, server));
    await expectTitle(page, 'Your account is deleted');
    expect((await client.get('/cycle')).status).toBe(401);
  });
});
