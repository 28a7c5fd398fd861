import { buildDefaultMessage } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { NEW_USER_PHONE } from '../../dev/testLogins.js';
import { sendCheckIn } from './support/accounts.js';
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';
import {
  advanceToLastStep,
  advanceToStep,
  openSetup,
} from './support/setup.js';

const EDITED_MESSAGE = 'The key is with my neighbour.';

const getDefaultMessage = locale =>
  buildDefaultMessage(
    NEW_USER_PHONE,
    createFormatter({ locale, getUtcOffsetMin: () => 0 }),
  );

test('Setup keeps its step and every value across restarts', async ({
  newApp: app,
  page,
  panel,
}) => {
  await openSetup(app, panel);
  await app.getField('Check-in cycle').selectOption('48 hours');
  await page.reload();
  await app.expectText('at least every second day');
  await app.pressButton('Next');
  await app.getField('Grace time').selectOption('6 hours');
  await app.getField('In bed by, on an early night').selectOption('2');
  await app.getField('Up by, even at weekends').selectOption('11');
  await advanceToStep(app, 3);
  await app.getField('Your name (the sender)').fill('Mina');
  await page.reload();
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await app.getField('Your message').fill(EDITED_MESSAGE);
  await page.reload();
  await app.expectTitle('Daughter');
  await app.pressButton('Start');

  await app.expectState('Active');
  expect(await app.fetchResource('/settings')).toMatchObject({
    cycleHours: 48,
    graceHours: 6,
    sleepStartHour: 2,
    sleepEndHour: 11,
    sleepHoursConfirmed: true,
    senderName: 'Mina',
    messageBody: EDITED_MESSAGE,
  });
});

test("the grace step's timeline follows the sleep hours", async ({
  newApp: app,
  panel,
}) => {
  await openSetup(app, panel);
  await app.getField('Check-in cycle').selectOption('12 hours');
  await app.pressButton('Next');
  await app.expectText(/reminder at 9:00\sPM/);
  await app.getField('In bed by, on an early night').selectOption('20');
  await app.expectText(/reminder at 7:00\sPM/);
  await app.expectNoText(/reminder at 9:00\sPM/);
});

test('each step shows the status and the number under a fixed progress bar', async ({
  newApp: app,
  panel,
}) => {
  await openSetup(app, panel);
  const indicatorBounds = await app.getText('Step 1 of 3').boundingBox();
  for (const stepNumber of [1, 2, 3]) {
    if (stepNumber > 1) {
      await advanceToStep(app, stepNumber);
    }
    expect(await app.getText(`Step ${stepNumber} of 3`).boundingBox()).toEqual(
      indicatorBounds,
    );
    await expect(app.getText('Monitoring has not begun')).toBeInViewport();
    await app.expectText('Signed in as +1 201 555 0101');
  }
});

test('signing out of Setup keeps the contacts', async ({
  newApp: app,
  panel,
}) => {
  await openSetup(app, panel);
  await advanceToLastStep(app);
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await app.expectText('not a medical device');

  await panel.pressButton('New user');
  await advanceToLastStep(app);
  await app.expectTitle('Daughter');
});

test('Sign out opens Home if monitoring has begun since the last sync', async ({
  newApp: app,
  panel,
}) => {
  await openSetup(app, panel);
  await advanceToLastStep(app);
  await app.addContact('Daughter', DAUGHTER_PHONE);
  await sendCheckIn(app);
  await app.pressButton('Sign out');
  await app.expectState('Active');
  await expect(app.dialog).toBeHidden();
});

test('cancelling Setup returns to Consent and erases the draft', async ({
  newApp: app,
  panel,
}) => {
  await openSetup(app, panel);
  await advanceToLastStep(app);
  await app.getField('Your message').fill(EDITED_MESSAGE);
  await app.pressButton('Cancel setup');
  await app.pressDialogButton('Withdraw consent');
  await app.giveConsent();
  await advanceToLastStep(app);
  await expect(app.getField('Your message')).toHaveValue(
    getDefaultMessage('en'),
  );
});

test('a double tap on Next moves one step', async ({ newApp: app, panel }) => {
  await openSetup(app, panel);
  await app.pressControl(app.getButton('Next'), { clickCount: 2 });
  await app.waitForDoubleTapInterval();
  await app.expectText('Step 2 of 3');
});

test('the message follows the language only until it is edited', async ({
  newApp: app,
  panel,
}) => {
  const messageField = app.root.locator('textarea');
  await panel.setLanguage('ko');
  await panel.pressButton('New user');
  await panel.setLanguage('en');
  await app.expectText('Your check-in times');
  await app.giveConsent();
  await advanceToLastStep(app);
  await expect(messageField).toHaveValue(getDefaultMessage('en'));
  await panel.setLanguage('de');
  await expect(messageField).toHaveValue(getDefaultMessage('de'));

  await messageField.fill(EDITED_MESSAGE);
  await panel.setLanguage('en');
  await expect(app.getField('Your message')).toHaveValue(EDITED_MESSAGE);
});

test('the editor replaces a saved message with the default only on request', async ({
  app,
}) => {
  await app.pressButton('Message');
  const defaultMessage = await app.getField('Your message').inputValue();
  await app.expectText('a name that every contact knows');
  await app.expectText('who has a key');
  await app.getField('Your message').fill(EDITED_MESSAGE);
  await expect(app.getButton('Use the suggested message')).toBeHidden();
  await app.pressButton('Save');

  await app.pressButton('Message');
  await expect(app.getField('Your message')).toHaveValue(EDITED_MESSAGE);
  await app.pressButton('Use the suggested message');
  await expect(app.getField('Your message')).toHaveValue(defaultMessage);
});
