import { expect } from './support/fixtures.js';
import { loseResponses } from './support/loseResponses.js';
import { sendRequest } from './support/requests.js';
import { test } from './support/secondPhone.js';

const signOutOtherPhones = async app => {
  await app.pressButton('Sign out other phones');
  await app.pressDialogButton('Sign out other phones');
};

test('Settings signs out the other phones and their widgets', async ({
  app,
  page,
  secondPhone,
}) => {
  const fetchStatusCodeAsWidget = async () => {
    const { widgetToken } = await secondPhone.app.getDeviceState();
    return (await sendRequest(page, 'GET /cycle', widgetToken)).status();
  };
  await expect.poll(fetchStatusCodeAsWidget).toBe(200);
  await app.pressButton('Settings');
  await app.expectText('1 other phone is signed in.');
  await signOutOtherPhones(app);
  await app.expectText('No other phone is signed in.');
  await expect(app.getButton('Sign out other phones')).toBeHidden();

  expect(await fetchStatusCodeAsWidget()).toBe(401);
  await secondPhone.page.reload();
  await secondPhone.app.expectText(
    'You were signed out. This phone cannot tell whether monitoring is on.',
  );
  expect(await app.fetchResource('/cycle')).toMatchObject({ state: 'Active' });
});

test('a lost request shows an error, and a lost response shows the sign-out', async ({
  app,
  page,
  secondPhone,
}) => {
  await app.pressButton('Settings');
  await page.route('/devices/others', route => route.abort());
  await signOutOtherPhones(app);
  await expect(app.dialog.getByRole('alert')).toContainText(
    'Check your connection',
  );
  expect(await secondPhone.app.fetchResource('/devices')).toHaveLength(2);

  await loseResponses(page, 'DELETE', '/devices/others');
  await app.pressDialogButton('Sign out other phones');
  await app.expectText('Your other phones are signed out.');
});
