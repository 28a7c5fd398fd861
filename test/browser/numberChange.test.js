import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import { getWrongCode } from '../support/testClient.js';
import { DAUGHTER_PHONE, expect } from './support/fixtures.js';
import { loseResponses } from './support/loseResponses.js';
import { test } from './support/secondPhone.js';
import { readCode } from './support/signIn.js';

const NEW_PHONE = '+12015550188';
const NEW_PHONE_INPUT = '(201) 555-0188';

const openNumberForm = async app => {
  await app.pressButton('Settings');
  await app.pressButton('Change my number');
};

const submitNewNumber = async (app, phoneInput) => {
  await app.getField('Your new mobile number').fill(phoneInput);
  await app.pressButton('Text me a code');
};

const confirmNewNumber = async (app, code) => {
  await app.getField('Code').fill(code);
  await app.pressButton('Change my number');
};

test('a new number keeps the cycle, and reaches the alert and a second phone', async ({
  app,
  panel,
  secondPhone,
}) => {
  const { graceEndsAt } = await app.fetchResource('/cycle');
  await openNumberForm(app);
  await submitNewNumber(app, NEW_PHONE_INPUT);
  const code = await readCode(panel, NEW_PHONE);
  await confirmNewNumber(app, getWrongCode(code));
  await app.expectText('That code is not right.');
  await confirmNewNumber(app, code);
  await app.expectText('Your number is now +1 201 555 0188.');
  await app.expectText('Signed in as +1 201 555 0188');
  expect(await app.fetchResource('/cycle')).toMatchObject({ graceEndsAt });

  await secondPhone.page.reload();
  await secondPhone.app.pressButton('Settings');
  await secondPhone.app.expectText('Signed in as +1 201 555 0188');
  for (const { getDeviceState } of [app, secondPhone.app]) {
    await expect
      .poll(async () => JSON.stringify(await getDeviceState()))
      .not.toContain(SET_UP_USER_PHONE);
  }

  await panel.advanceClock('+24 hours');
  await expect(panel.getAlerts(DAUGHTER_PHONE)).toContainText(NEW_PHONE);
});

test('the current number, a contact, or a number too long for the message is rejected before a code is sent', async ({
  app,
  panel,
}) => {
  await app.pressButton('Message');
  await app
    .getField('Your message')
    .fill(`Call ${SET_UP_USER_PHONE} `.padEnd(200, '!'));
  await app.pressButton('Save');
  await openNumberForm(app);
  const errorsByNumber = {
    [SET_UP_USER_PHONE]: 'This is already your number.',
    [DAUGHTER_PHONE]: 'This number belongs to one of your contacts.',
    '+821012345678': 'Shorten your message first.',
  };
  for (const [phoneE164, errorText] of Object.entries(errorsByNumber)) {
    await submitNewNumber(app, phoneE164);
    await app.expectText(errorText);
  }
  // The one code is that of the sign-in.
  await expect(panel.getItem('SMS inbox', /\bcode\b/)).toHaveCount(1);
});

test('the number changes in spite of a restart and two lost responses', async ({
  app,
  page,
  panel,
}) => {
  await loseResponses(page, 'POST', '/auth/code');
  await loseResponses(page, 'PUT', '/account/phone');
  await openNumberForm(app);
  await submitNewNumber(app, NEW_PHONE_INPUT);
  const code = await readCode(panel, NEW_PHONE);

  await page.reload();
  await openNumberForm(app);
  await app.pressButton('I already have a code');
  await confirmNewNumber(app, code);
  await app.expectText('Signed in as +1 201 555 0188');

  await app.pressButton('Change my number');
  await expect(app.getButton('Text me a code')).toBeVisible();
  await expect(app.getButton('I already have a code')).toBeHidden();
});
