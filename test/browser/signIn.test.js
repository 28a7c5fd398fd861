import { expect, test } from './support/fixtures.js';

test('an unreachable server shows a retry toast', async ({
  newApp: app,
  page,
}) => {
  await page.route('/auth/code', route => route.abort(), { times: 1 });
  await app.getField('Your mobile number').fill('201 555 0177');
  await app.pressButton('Text me a code');
  await app.pressButton('Retry');
  await app.expectTitle('Enter your code');
});

test('too many wrong codes show a wait message', async ({
  newApp: app,
  panel,
}) => {
  await app.getField('Your mobile number').fill('201 555 0177');
  await app.pressButton('Text me a code');
  const smsText = await panel.getSms('+12015550177').locator('p').innerText();
  const wrongPrefix = smsText.startsWith('1') ? '22222' : '11111';
  for (let index = 0; index < 6; index += 1) {
    await app.getField('Code').fill(wrongPrefix + index);
    await app.expectNoText('That code is not right');
    await app.pressButton('Sign in');
    await app.expectText(
      index < 5 ? 'That code is not right' : /Please wait \d+ minutes/,
    );
  }
});

test('consent needs both boxes, and Decline signs out', async ({
  newApp: app,
  panel,
}) => {
  await panel.pressButton('New user');
  await app.pressControl(app.root.getByRole('checkbox').first());
  await app.pressButton('Agree');
  await expect(app.root.getByRole('alert')).toHaveText(
    'Tick this box to continue.',
  );
  await app.pressButton('Decline');
  await app.expectText('not a medical device');
});

test('cancelling the setup returns to Consent', async ({
  newApp: app,
  panel,
}) => {
  await panel.pressButton('New user');
  await app.giveConsent();
  await app.pressButton('Cancel setup');
  await app.pressDialogButton('Withdraw consent');
  await app.expectTitle('Your consent');
});

test('a double tap on Next moves one step', async ({ newApp: app, panel }) => {
  await panel.pressButton('New user');
  await app.giveConsent();
  await app.pressControl(app.getButton('Next'), { clickCount: 2 });
  await app.expectText('Step 2 of 3');
});
