import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

const expectProtected = async app => {
  await app.pressButton('Protection status');
  await app.expectText('Yes. Everything is ready.');
};

test.describe('Home names the cause, and its button clears it', () => {
  for (const [option, cause, fixLabel] of [
    [
      'Notification permission',
      'you will receive no reminders',
      'Turn on notifications',
    ],
    ['Reminder channel', 'reminders are switched off', 'Turn on reminders'],
    ['Exact alarms', 'up to an hour late', 'Allow alarms'],
  ]) {
    test(`${option} off`, async ({ app, page, panel }) => {
      await panel.setOption(option, false);
      await page.reload();
      await app.expectText(cause);
      await app.pressButton(fixLabel);
      await app.expectNoText(cause);
      await expectProtected(app);
    });
  }

  test('unsynced check-in', async ({ app, page, panel }) => {
    await panel.advanceClock('+1 hour');
    await page.route('/checkins', route => route.abort());
    await app.pressButton("I'm OK");
    await app.expectText('Your check-in has not reached us yet');
    await expect(app.getButton('Send it now')).toBeVisible();

    // Requests are held until the press, so the retry timer cannot get there first.
    const press = app.pressButton('Send it now');
    await page.route('/checkins', route => press.then(() => route.continue()));
    await app.expectNoText('has not reached us');
    await expectProtected(app);
  });

  test('undelivered notice', async ({ app, page, panel }) => {
    await expect(panel.getSms(DAUGHTER_PHONE)).toHaveCount(1);
    await panel.pressForNumber('Fail SMS', DAUGHTER_PHONE);
    await panel.pressButton('Report failed', panel.getSms(DAUGHTER_PHONE));
    await panel.advanceClock('+1 hour');
    await app.expectText('Our last text to Daughter did not get through.');

    await panel.setOption('Offline', true);
    await page.reload();
    await app.expectText('Our last text to Daughter did not get through.');
    await panel.setOption('Offline', false);

    await panel.pressForNumber('Restore SMS', DAUGHTER_PHONE);
    await app.pressButton('Check the number');
    await app.pressButton('Send again to Daughter');
    await app.expectNoText('did not get through');
    await app.pressButton('Back');
    await expectProtected(app);
  });

  test('contact removed by the operator', async ({ app, panel }) => {
    await panel.pressForNumber('Block', DAUGHTER_PHONE);
    await app.expectText('Daughter asked to be removed');
    await app.pressButton('Review contacts');
    await app.pressButton('Back');
    await app.expectNoText('Daughter');
    await expectProtected(app);
  });

  test('no contacts', async ({ app }) => {
    await app.pressButton('Contacts');
    for (const [name, warning] of [
      ['Daughter', 'no longer be texted'],
      ['Neighbour', 'your last contact'],
    ]) {
      await app.pressButton(`Delete ${name}`);
      await expect(app.dialog).toContainText(warning);
      await app.pressDialogButton('Delete contact');
    }
    await app.expectText(/^Add at least one contact to stay protected$/);
    await app.pressButton('Back');
    await app.expectState('Not monitoring');
    await app.expectText('because you have no contacts');

    await app.addContact('Son', '201 555 0151');
    await app.expectState('Active');
    await expectProtected(app);
  });

  test('outdated consent', async ({ app, panel }) => {
    await panel.pressButton('Change consent version');
    await app.expectTitle('Your consent');
    await app.pressButton('Back');
    await app.expectText('because the privacy terms changed');

    await app.pressButton('Review the terms');
    await app.giveConsent();
    await app.expectState('Active');
    await expectProtected(app);
  });
});

test('battery restrictions show in Protection status only', async ({
  app,
  page,
  panel,
}) => {
  await panel.setOption('Unrestricted battery', false);
  await page.reload();
  await app.expectState('Active');
  await app.expectNoText('Battery');
  await app.pressButton('Protection status');
  await app.pressButton('Open battery settings');
  await app.expectText('Yes. Everything is ready.');
});

test('Home and History say who was told, and "delivered" needs a receipt', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+24 hours');
  await panel.pressButton(
    'Report delivered',
    panel.getSms(DAUGHTER_PHONE, 'Last check-in'),
  );
  await app.pressButton("I'm OK");

  const expectedLines = [
    'Alert: delivered',
    '“All is well”: sent, arrival not confirmed',
    'Alert: sent, arrival not confirmed',
    '“All is well”: sent, arrival not confirmed',
  ];
  const lines = app.getText(/^(Alert|“All is well”):/);
  await expect(lines).toHaveText(expectedLines);
  await app.pressButton('History');
  await expect(lines).toHaveText(expectedLines);
});

test('the answer is not yes while a text is being retried or a number is a landline', async ({
  app,
  panel,
}) => {
  await panel.pressButton('Report failed', panel.getSms(DAUGHTER_PHONE));
  await app.pressButton('Protection status');
  await app.expectText('Daughter: still sending');
  await app.expectText('Still checking');

  await app.pressButton('Back');
  await app.pressButton('Contacts');
  await app.addContact('Office', '+44 20 7946 0123');
  await app.pressButton('Back');
  await app.pressButton('Protection status');
  await app.expectText('The number of Office may not receive texts.');
});
