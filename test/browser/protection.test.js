import {
  DAUGHTER_PHONE,
  expect,
  NEIGHBOUR_PHONE,
  test,
} from './support/fixtures.js';

const expectProtected = async app => {
  await app.pressButton('Protection status');
  await app.expectText('Yes. Everything is ready.');
};

test.describe('Home names the cause, and its button clears it', () => {
  for (const [option, cause, fixLabel, isChecked = false] of [
    [
      'Notification permission',
      'you will receive no reminders',
      'Turn on notifications',
    ],
    ['Reminder channel', 'reminders are switched off', 'Turn on reminders'],
    ['Exact alarms', 'up to an hour late', 'Allow alarms'],
    [
      'Restricted battery use',
      'set to “Restricted”',
      'Allow battery use',
      true,
    ],
    ['Silenced reminders', 'Reminders are silenced', 'Turn on sound', true],
  ]) {
    test(option, async ({ app, page, panel }) => {
      await panel.setOption(option, isChecked);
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

    // Requests are delayed until the press, so that the retry timer cannot precede it.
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

test('battery optimization shows in Protection status only', async ({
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

test('Protection status shows "Still checking", not "Yes", while an SMS is being retried', async ({
  app,
  panel,
}) => {
  await panel.pressButton('Report failed', panel.getSms(DAUGHTER_PHONE));
  await app.pressButton('Protection status');
  await app.expectText('Daughter: still sending');
  await app.expectText('Still checking');
  await app.expectNoText('Yes.');
});

test('a landline is a problem until the user confirms it', async ({ app }) => {
  await app.sendMutation('POST /contacts', {
    name: 'Office',
    phoneE164: '+442079460123',
  });
  await app.pressButton('Protection status');
  await app.expectText('The number of Office may not receive texts.');
  await app.pressButton('Check the number');
  await app.pressButton('Save');
  await app.pressDialogButton('Save anyway');
  await app.expectText('Yes. Everything is ready.');
});

test('Home says that nobody can be reached after the SMS to both contacts fail', async ({
  app,
  panel,
}) => {
  for (const phoneE164 of [DAUGHTER_PHONE, NEIGHBOUR_PHONE]) {
    await expect(panel.getSms(phoneE164)).toHaveCount(1);
    await panel.pressForNumber('Fail SMS', phoneE164);
    await panel.pressButton('Report failed', panel.getSms(phoneE164));
  }
  await panel.advanceClock('+1 hour');
  await expect(app.getButton('Nobody can be reached')).toBeVisible();
  await app.expectText('Our last texts to your 2 contacts did not get through');
});

test('after both contacts are removed, nobody can be reached and no reminder is set', async ({
  app,
  panel,
}) => {
  await panel.pressForNumber('Block', DAUGHTER_PHONE);
  await panel.pressForNumber('Block', NEIGHBOUR_PHONE);
  await app.expectText('Nobody can be reached');
  await expect(app.getText('asked to be removed')).toHaveCount(2);

  await app.pressButton('Protection status');
  await app.expectText('None is set while nothing is monitored');
  await app.expectNoText('allowed and set');
});

test('an open Protection status follows the connection', async ({
  app,
  panel,
}) => {
  await expectProtected(app);
  await panel.setOption('Offline', true);
  await app.expectText('This phone cannot reach Stillwell');
  await app.expectNoText('Everything is ready');
  await panel.setOption('Offline', false);
  await app.expectText('Everything is ready');
});
