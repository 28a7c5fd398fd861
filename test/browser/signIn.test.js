import { MINUTE_MS } from '@stillwell/domain';

import { getWrongCode } from '../support/testClient.js';
import { expect, test } from './support/fixtures.js';
import { loseResponses } from './support/loseResponses.js';
import { advanceServerClock } from './support/requests.js';
import {
  readCode,
  requestCode,
  SIGN_UP_PHONE,
  submitCode,
} from './support/signIn.js';

const loseNextResponse = (page, path) =>
  loseResponses(page, 'POST', path, { times: 1 });

const convertToArabicDigits = code =>
  code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('an unreachable server shows a retry toast', async ({
  newApp: app,
  page,
}) => {
  await page.route('/auth/code', route => route.abort(), { times: 1 });
  await requestCode(app);
  await app.pressButton('Retry');
  await app.expectText('We texted a 6-digit code to +1 201 555 0177.');
});

test('the number and the code are accepted in the digits of any script', async ({
  newApp: app,
  panel,
}) => {
  await app.getField('Your mobile number').fill('２０１ ５５５ ０１７７');
  await app.pressButton('Text me a code');
  await submitCode(app, convertToArabicDigits(await readCode(panel)));
  await app.expectTitle('Your consent');
});

for (const [outcome, isGatewayDown, expectedText] of [
  ['sent', false, 'We texted you a new code.'],
  ['rejected', true, 'We could not send the text'],
]) {
  test(`the first code signs in after a second one is ${outcome}`, async ({
    newApp: app,
    panel,
  }) => {
    await requestCode(app);
    const firstCode = await readCode(panel);
    await panel.setOption('Gateway down', isGatewayDown);
    await app.pressButton('Send a new code');
    await app.expectText(expectedText);
    await submitCode(app, firstCode);
    await app.expectTitle('Your consent');
  });
}

test('requests during a gateway outage do not count toward the rate limit', async ({
  newApp: app,
  panel,
}) => {
  await panel.setOption('Gateway down', true);
  for (let attemptCount = 1; attemptCount <= 6; attemptCount += 1) {
    await requestCode(app);
    await expect(panel.getSms(SIGN_UP_PHONE, 'FAILED')).toHaveCount(
      attemptCount,
    );
    await app.expectText('We could not send the text');
  }
  await panel.setOption('Gateway down', false);
  await app.pressButton('Retry');
  await expect(panel.getSms(SIGN_UP_PHONE)).toHaveCount(7);
  await submitCode(app, await readCode(panel));
  await app.expectTitle('Your consent');
});

test('a restart opens the Code screen until the code expires', async ({
  newApp: app,
  page,
  panel,
}) => {
  await requestCode(app);
  await app.expectTitle('Enter your code');
  await panel.advanceClock('+1 hour');
  await app.expectText('has expired');
  await page.reload();
  await requestCode(app);
  await expect(panel.getSms(SIGN_UP_PHONE)).toHaveCount(2);

  await page.reload();
  await submitCode(app, await readCode(panel));
  await app.expectTitle('Your consent');
});

test('a code is entered after the response to its request is lost', async ({
  newApp: app,
  page,
  panel,
}) => {
  await loseNextResponse(page, '/auth/code');
  await requestCode(app);
  await app.pressButton('I already have a code');
  await app.expectText('We could not confirm that a code was sent');
  await submitCode(app, await readCode(panel));
  await app.expectTitle('Your consent');
});

test('a used code signs in after a lost response, also across a restart', async ({
  newApp: app,
  page,
  panel,
}) => {
  await requestCode(app);
  const code = await readCode(panel);
  await loseNextResponse(page, '/auth/verify');
  await submitCode(app, code);
  await expect(app.getButton('Retry')).toBeVisible();

  await page.reload();
  await loseNextResponse(page, '/auth/verify');
  await submitCode(app, code);
  await app.pressButton('Retry');
  await app.expectTitle('Your consent');
  expect(await app.fetchResource('/devices')).toHaveLength(1);
});

test('the lockout after wrong codes counts down, applies to one number, and expires', async ({
  newApp: app,
  page,
  panel,
}) => {
  await requestCode(app);
  const wrongCode = getWrongCode(await readCode(panel));
  for (let index = 0; index < 6; index += 1) {
    await app.getField('Code').clear();
    await app.expectNoText('That code is not right');
    await submitCode(app, wrongCode);
    await app.expectText(
      index < 5 ? 'That code is not right' : /Please wait (59|60) minutes/,
    );
  }
  await app.pressButton('Send a new code');
  await advanceServerClock(page, 45 * MINUTE_MS);
  await page.reload();
  await app.getField('Your mobile number').fill(SIGN_UP_PHONE);
  await app.expectText(/Please wait 1\d minutes/);
  await app.getField('Your mobile number').fill('201 555 0178');
  await app.expectNoText('Please wait');

  await Promise.all([page.waitForResponse('/auth/code'), requestCode(app)]);
  await app.expectText('Please wait');
  await panel.advanceClock('+1 hour');
  await app.expectNoText('Please wait');
  await expect(panel.getSms(SIGN_UP_PHONE)).toHaveCount(1);
  await requestCode(app);
  await expect(panel.getSms(SIGN_UP_PHONE)).toHaveCount(2);
  await submitCode(app, await readCode(panel));
  await app.expectTitle('Your consent');
});

test('the language chosen on Welcome persists, orders the countries and is sent with the request', async ({
  newApp: app,
  page,
}) => {
  await app.pressButton('Language: English');
  await app.getField('Language').selectOption('Deutsch');
  await app.expectText(/^Deutsch$/);
  await page.reload();

  await expect(app.root.getByRole('option')).toContainText([
    'Ägypten (+20)',
    'Deutschland (+49)',
    'Österreich (+43)',
    'Polen (+48)',
  ]);
  await app.root.getByRole('textbox').fill(SIGN_UP_PHONE);
  const [request] = await Promise.all([
    page.waitForRequest('/auth/code'),
    page.keyboard.press('Enter'),
  ]);
  expect(request.postDataJSON().locale).toBe('de');
});
