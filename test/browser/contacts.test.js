import { readFileSync } from 'node:fs';

import { getPhoneNumberDetails } from '@stillwell/domain';
import { formatError } from '@stillwell/i18n';

import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import { getZoneFormatter } from '../support/formatters.js';
import { expect, test } from './support/fixtures.js';

const PHONE_CASES = JSON.parse(
  readFileSync(new URL('../fixtures/phoneNumbers.json', import.meta.url)),
);

test('the form shows the result or the cause for each way of writing a number', async ({
  app,
}) => {
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  await app.pressButton('Save');
  for (const { country, input, expected, errorCode } of PHONE_CASES) {
    await app.getField('Country').selectOption(country);
    await app.getField('Mobile number').fill(input);
    await app.expectText(
      expected
        ? `We will text ${getPhoneNumberDetails(expected).formattedNumber} (`
        : formatError({ code: errorCode }, getZoneFormatter('UTC')),
    );
  }
});

test('a national number is saved in the chosen country, once on a double tap', async ({
  app,
  panel,
}) => {
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  await app.getField('Name').fill('엄마 ❤️');
  await app.getField('Country').selectOption('KR');
  await app.getField('Mobile number').fill('010-2000-0000');
  await app.expectText('+82 10 2000 0000 (South Korea)');
  await app.pressControl(app.getButton('Save'), { clickCount: 2 });

  await app.expectTitle('엄마 ❤️');
  await app.expectText('+82 ••• 0000');
  await expect(panel.getSms('+821020000000')).toHaveCount(1);
});

test('a duplicate or own number is rejected beside the field, and the input stays', async ({
  app,
}) => {
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  for (const name of ['Daughter', 'Son']) {
    await app.getField('Mobile number').clear();
    await app.expectNoText('already one of your contacts');
    await app.submitContact(name, '201 555 0121');
    await app.expectText('already one of your contacts');
  }
  await app.expectNoText('Contact saved');
  await app.submitContact('Son', SET_UP_USER_PHONE);
  await app.expectText('This is your own number');
  await expect(app.getField('Name')).toHaveValue('Son');
});

test('the address book is searched, and one of several numbers is picked', async ({
  app,
}) => {
  await app.pressButton('Contacts');
  await app.pressButton('Edit Daughter');
  await app.getField('Country').selectOption('GB');
  await app.pressButton('Choose from address book');
  await app.getField('Search').fill(' CAFE ');
  await app.expectText('Café downstairs');
  await app.getField('Search').fill('daugh');
  await app.expectNoText('Neighbour');
  await app.pressControl(app.getText('(work)'));
  await app.pressButton('Save');
  await app.expectText('+1 ••• 0122');
  expect(await app.fetchResource('/contacts')).toHaveLength(2);
});

test('without the contacts permission, a landline is typed, saved and marked', async ({
  app,
  panel,
}) => {
  await panel.setOption('Contacts permission', false);
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
  await app.pressButton('Choose from address book');
  await app.expectText('Type the name and number below');
  await app.submitContact('Office', '+44 20 7946 0123');
  await app.expectTitle('Office');
  await app.expectText('This number may not receive texts.');
});

test('the list ends at five contacts', async ({ app }) => {
  await app.pressButton('Contacts');
  for (const index of [3, 4, 5]) {
    await app.addContact(`Contact ${index}`, `201 555 016${index}`);
  }
  await app.expectText('the most allowed');
  await expect(app.getButton('Add a contact')).toBeHidden();
});

test('a swipe deletes after a confirmation', async ({ app, page }) => {
  await app.pressButton('Contacts');
  const { x, y } = await app.getText('+1 ••• 0121').boundingBox();
  await page.mouse.move(x + 280, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 10 });
  await page.mouse.up();
  await expect(app.dialog).toContainText('Delete Daughter?');
  expect(await app.fetchResource('/contacts')).toHaveLength(2);

  await app.pressDialogButton('Delete contact');
  await app.expectNoText('Daughter');
});

test('"Tell my contacts" hands the edited note to the share sheet', async ({
  app,
  panel,
}) => {
  await app.pressButton('Contacts');
  await app.pressControl(app.getText('Tell my contacts'));
  await expect(app.getField('Your note')).toHaveValue(
    /It starts with \[Grandma\]/,
  );
  await app.getField('Your note').fill('The key is with my neighbour.');
  await app.pressButton('Share');
  await expect(panel.getSection('Phone activity')).toContainText(
    'The key is with my neighbour.',
  );
});

test('deleting an alerted contact advises a check-in only if "all is well" is on', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+24 hours');
  await app.pressButton('Contacts');
  await app.pressButton('Delete Daughter');
  await app.expectText('Check in first');
  await app.pressDialogButton('Cancel');
  await app.pressButton('Back');

  await app.pressButton('Settings');
  await app.pressControl(app.getField('“All is well” text'));
  await app.pressButton('Back');
  await app.pressButton('Contacts');
  await app.pressButton('Delete Daughter');
  await app.expectText('Delete Daughter?');
  await app.expectNoText('Check in first');
});
