import { NEW_USER_PHONE } from '../../dev/testLogins.js';
import { startLegacyAccount, startNewAccount } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { sendRequest } from './support/requests.js';

const FIRST_STEPS_TITLE = 'Three things to do next';
const OTHER_DEVICES_TITLE = 'Is this your new phone?';
const SLEEP_HOURS_TITLE = 'When do you sleep?';

// In state Active, Home has no heading but that of a prompt.
const expectPrompts = async (app, titles) => {
  await app.expectState('Active');
  await expect(app.root.getByRole('heading')).toHaveText(titles);
};

const expectNoPromptAfterRestart = async app => {
  await expectPrompts(app, []);
  await app.root.page().reload();
  await app.pressButton("I'm OK");
  await app.expectText('Checked in. Thank you.');
  await expectPrompts(app, []);
};

test.describe('the first-steps prompt', () => {
  test('is removed once its three steps are done', async ({
    newApp: app,
    page,
    panel,
  }) => {
    await startNewAccount(app, panel);
    await expectPrompts(app, [FIRST_STEPS_TITLE]);
    await app.pressButton('Send a test text');
    await app.pressDialogButton('Send it to me');
    await expect(panel.getSms(NEW_USER_PHONE, 'TEST')).toHaveCount(1);
    await app.pressButton('Tell my contacts');
    await app.pressButton('Share');
    await expect(panel.getItem('Phone activity', 'Share sheet')).toBeVisible();

    await page.reload();
    await expect(app.getText(/^Done$/)).toHaveCount(2);
    await app.pressButton('Add the widget');
    await expect(app.dialog.getByRole('listitem')).toHaveCount(3);
    await app.pressDialogButton('I added it');
    await expectNoPromptAfterRestart(app);
  });

  test('is hidden while a check-in is due, and stays dismissed', async ({
    newApp: app,
    panel,
  }) => {
    await startNewAccount(app, panel);
    await panel.advanceClock('+24 hours');
    await app.expectState('Due');
    await app.expectNoText(FIRST_STEPS_TITLE);
    await app.pressButton("I'm OK");
    await app.pressButton('Hide this');
    await expectNoPromptAfterRestart(app);
  });
});

test.describe('an account from release 1.0', () => {
  test('can check in while it is asked for its sleep hours, which are then saved', async ({
    newApp: app,
    panel,
  }) => {
    await startLegacyAccount(app, panel);
    await expectPrompts(app, [SLEEP_HOURS_TITLE]);
    await app.pressButton("I'm OK");
    await app.expectText('Checked in. Thank you.');

    await app.getField('In bed by, on an early night').selectOption('20');
    await app.pressButton('Save sleep hours');
    await expectNoPromptAfterRestart(app);
    expect(await app.fetchResource('/settings')).toMatchObject({
      sleepStartHour: 20,
      sleepEndHour: 8,
      sleepHoursConfirmed: true,
    });
  });

  test('on a second phone gets one prompt at a time, each only once', async ({
    newApp: app,
    panel,
  }) => {
    await startLegacyAccount(app, panel);
    await panel.pressButton('New user');
    await expectPrompts(app, [OTHER_DEVICES_TITLE]);
    await app.pressButton('Hide this');
    await expectPrompts(app, [SLEEP_HOURS_TITLE]);
    await app.pressButton('Hide this');
    await expectNoPromptAfterRestart(app);
    expect(await app.fetchResource('/devices')).toHaveLength(2);
  });
});

test('a sign-in on a new phone offers to sign out the other one', async ({
  app,
  page,
  panel,
}) => {
  const { signInToken: oldSignInToken } = await app.getDeviceState();
  await panel.pressButton('Fully set up');
  await app.expectText('Another phone is still signed in');
  await app.pressButton('Sign out other phones');
  await app.pressDialogButton('Sign out other phones');
  await app.expectText('Your other phones are signed out.');
  await expectNoPromptAfterRestart(app);

  const response = await sendRequest(page, 'GET /cycle', oldSignInToken);
  expect(response.status()).toBe(401);
});
