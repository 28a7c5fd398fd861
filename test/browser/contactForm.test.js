import { readFileSync } from 'node:fs';

import { getPhoneNumberDetails } from '@stillwell/domain';
import { formatError } from '@stillwell/i18n';

import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import { getZoneFormatter } from '../support/formatters.js';
import { expect, test } from './support/fixtures.js';

const PHONE_CASES = JSON.parse(
  readFileSync(new URL('../fixtures/phoneNumbers.json', import.meta.url)),
);

const openForm = async app => {
  await app.pressButton('Contacts');
  await app.pressButton('Add a contact');
};

test('the form shows the normalized number or the error for each input format', async ({
  app,
}) => {
  await openForm(app);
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
  await openForm(app);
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
  await openForm(app);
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

test('the address book is sorted by name, and searched in the digits of any script', async ({
  app,
}) => {
  await openForm(app);
  await app.pressButton('Choose from address book');
  const entries = app.root.getByRole('button', { name: /\d{4}/ });
  await expect(entries).toHaveText([
    /^Café/,
    /^Daughter/,
    /^Daughter/,
    /^Friend/,
    /^Neighbour/,
    /^Son/,
  ]);
  await app.getField('Search').fill('٠١٥١');
  await expect(entries).toHaveText([/^Son/]);
});

test('without the contacts permission, a number is typed', async ({
  app,
  panel,
}) => {
  await panel.setOption('Contacts permission', false);
  await openForm(app);
  await app.pressButton('Choose from address book');
  await app.expectText('Type the name and number below');
  await app.submitContact('Son', '२०१ ५५५ ०१५१');
  await app.expectTitle('Son');
  await app.expectText('+1 ••• 0151');
});

test("the form states that the notice includes the user's number, and it does", async ({
  app,
  panel,
}) => {
  await openForm(app);
  await app.expectText('includes your name and your number, +1 201 555 0102');
  await app.submitContact('Son', '201 555 0151');
  await expect(panel.getSms('+12015550151')).toContainText(
    `Grandma (${SET_UP_USER_PHONE})`,
  );
});

test('the picker follows a pasted number, and the hint omits a rejected one', async ({
  app,
}) => {
  await openForm(app);
  await app.getField('Mobile number').fill('+44 7400 123456');
  await expect(app.getField('Country')).toHaveValue('GB');
  await app.expectText('We will text +44 7400 123456 (United Kingdom).');

  await app.getField('Country').selectOption('US');
  await app.submitContact('Son', '201 555 0121');
  await app.expectText('already one of your contacts');
  await app.expectNoText('We will text');

  // This international prefix is valid only with the chosen country.
  await app.getField('Mobile number').fill('011 44 7400 123456');
  await app.expectText('We will text +44 7400 123456');
  await expect(app.getField('Country')).toHaveValue('US');
});

test('the country of a number with "+" applies to no other number', async ({
  app,
}) => {
  await openForm(app);
  for (const [inputs, expectedCountry, expectedNumber] of [
    [['+9175550188', '9175550188'], 'US', '+1 917 555 0188'],
    [['+2015550123', '2015550123'], 'US', '+1 201 555 0123'],
    [['+2708454488', '2708454488'], 'US', '+1 270 845 4488'],
    [['+43 650 5', '650 5', '650 555 0123'], 'US', '+1 650 555 0123'],
    [['+44 7400 123456', '740 555 0123'], 'US', '+1 740 555 0123'],
    [
      ['+44 7862 345678', '44 7862 345678', '7862 345678'],
      'GB',
      '+44 7862 345678',
    ],
    [
      ['+49 1512 3456789', '+ 1512 3456789', '1512 3456789'],
      'DE',
      '+49 1512 3456789',
    ],
  ]) {
    await app.getField('Country').selectOption('US');
    for (const input of inputs) {
      await app.getField('Mobile number').fill(input);
    }
    await app.expectText(`We will text ${expectedNumber}`);
    await expect(app.getField('Country')).toHaveValue(expectedCountry);
  }
});

test('a picked country replaces the calling code that is then removed', async ({
  app,
}) => {
  await openForm(app);
  await app.getField('Mobile number').fill('+91 9175550188');
  await app.getField('Country').selectOption('US');
  await app.getField('Mobile number').fill('9175550188');
  await app.expectText('We will text +1 917 555 0188');
});

test('a number typed under the wrong country is not saved without a confirmation', async ({
  app,
}) => {
  await openForm(app);
  for (const [country, input, countryName] of [
    ['KR', '416 555 0123', 'South Korea'],
    ['US', '0412 345 678', 'United States'],
  ]) {
    await app.getField('Country').selectOption(country);
    await app.submitContact('Son', input);
    await expect(app.dialog).toContainText(
      `(${countryName}) may not receive texts`,
    );
    await app.pressDialogButton('Correct it');
    await app.expectText('Check this number and its country.');
  }
  expect(await app.fetchResource('/contacts')).toHaveLength(2);

  await app.getField('Country').selectOption('AU');
  await app.expectText('We will text +61 412 345 678 (Australia).');
  await app.pressButton('Save');
  await app.expectText('+61 ••• 5678');
});

test('a landline is confirmed once, stays marked, and is not a problem', async ({
  app,
}) => {
  await openForm(app);
  await app.submitContact('Office', '+44 20 7946 0123');
  await app.pressDialogButton('Save anyway');
  await app.pressButton('Edit Office');
  await app.getField('Name').fill('Warden');
  await app.pressButton('Save');

  await app.expectTitle('Warden');
  await app.expectText('This number may not receive texts.');
  expect((await app.fetchResource('/contacts'))[2].numberConfirmed).toBe(true);
  await app.pressButton('Back');
  await app.pressButton('Protection status');
  await app.expectText('Yes.');
  await app.expectNoText('may not receive texts');
});
