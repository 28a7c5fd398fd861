import { SET_UP_USER_PHONE } from '../../dev/testLogins.js';
import packageJson from '../../package.json' with { type: 'json' };
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

test('the preview is the SMS that contacts get, in any script', async ({
  app,
  panel,
}) => {
  const messageBody =
    '전화해 주세요 🙏 "now" & 100% {text}\n<b>key</b> under mat';
  await app.pressButton('Message');
  await app.getField('Your name (the sender)').fill(' 미나 ');
  await app.getField('Your message').fill(messageBody);
  const preview = await app.getText('(Last check-in:').textContent();
  expect(preview).toContain(`[미나] ${messageBody}`);
  await app.pressButton('Save');
  await app.expectState('Active');

  await panel.advanceClock('+24 hours');
  expect(await panel.getAlerts(DAUGHTER_PHONE).locator('p').textContent()).toBe(
    preview,
  );
});

test('a failed save keeps the text, asks before leaving, and can be retried', async ({
  app,
  panel,
}) => {
  await app.pressButton('Message');
  await app.getField('Your message').fill('Please ring the bell twice.');
  await panel.setOption('Offline', true);
  await app.pressButton('Save');
  await app.expectText('We could not reach Stillwell');
  await app.pressButton('Back');
  await app.pressDialogButton('Keep editing');

  await panel.setOption('Offline', false);
  await app.pressButton('Retry');
  await app.expectText('Message saved.');
  expect(await app.fetchResource('/settings')).toMatchObject({
    messageBody: 'Please ring the bell twice.',
  });
});

test('the timeline follows the pickers, and a new cycle applies from the next check-in', async ({
  app,
  panel,
}) => {
  await app.expectText(
    /remind you at 9:00\sPM\. .* text your contacts at 3:0\d\sAM tomorrow/,
  );
  await app.pressButton('Settings');
  await app.getField('Check-in cycle').selectOption('24 hours');
  await app.getField('Grace time').selectOption('6 hours');
  await app.getField('Reminder before the deadline').selectOption('60 minutes');
  await expect(app.root.getByRole('listitem')).toHaveText([
    /^Reminder at 1:0\d\sPM tomorrow/,
    /^Check-in due at 2:0\d\sPM tomorrow/,
    /^Last reminder at 7:3\d\sPM tomorrow/,
    /^We will text you a reminder at 7:4\d\sPM tomorrow/,
    /^We will text your contacts at 8:0\d\sPM tomorrow/,
  ]);
  await app.pressButton('Save schedule');
  await app.expectText('Schedule saved.');
  await app.pressButton('Back');
  await panel.advanceClock('+1 hour');
  await app.expectText(/contacts at 3:0\d\sAM tomorrow/);
  await app.pressButton("I'm OK");
  await app.expectText(/^24\sh$/);
});

test('the switches turn off both extra reminders and "all is well"', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await app.pressControl(app.getField('Bedtime reminder'));
  await app.pressControl(app.getField('Reminder by text'));
  await app.pressControl(app.getField('“All is well” text'));
  await expect
    .poll(() => app.fetchResource('/settings'))
    .toMatchObject({
      eveningReminderEnabled: false,
      reminderSmsEnabled: false,
      recoverySmsEnabled: false,
    });
  await app.pressButton('Back');
  await app.expectText(/remind you at 1:3\d\sAM tomorrow/);
});

test('the widget theme persists across a restart', async ({
  app,
  page,
  panel,
}) => {
  await app.pressButton('Settings');
  await app.getField('Widget theme').selectOption('Dark');
  await page.reload();
  await app.expectState('Active');
  await expect(panel.getSection('Widget').locator('.widget')).toHaveCSS(
    'color-scheme',
    'dark',
  );
});

test('pausing needs a connection, and a check-in ends the pause', async ({
  app,
  panel,
}) => {
  await app.pressButton('Settings');
  await panel.setOption('Offline', true);
  await app.pressButton('Pause monitoring');
  await expect(app.dialog).toContainText(
    /start again at 2:0\d\sPM tomorrow\.We will remind you at 9:00\sPM tomorrow/,
  );
  await app.pressDialogButton('Pause');
  await expect(app.dialog.getByRole('alert')).toContainText(
    'Check your connection',
  );

  await panel.setOption('Offline', false);
  await app.pressDialogButton('Pause');
  await app.pressButton('Back');
  await app.pressButton('End pause and check in');
  await expect
    .poll(() => app.fetchResource('/cycle'))
    .toMatchObject({ state: 'Active' });
});

test('the test SMS goes to the user only', async ({ app, panel }) => {
  await app.pressButton('Settings');
  await app.pressButton('Send test SMS to myself');
  await app.expectText('Your test text: sent');
  const testSms = panel.getItem('SMS inbox', 'TEST');
  await expect(testSms).toHaveCount(1);
  await expect(testSms).toContainText(`To ${SET_UP_USER_PHONE}`);
});

test('during a pause, the caption gives the times that a new cycle leads to', async ({
  app,
  panel,
}) => {
  await app.startPause('1 day');
  await app.getField('Check-in cycle').selectOption('24 hours');
  await app.pressButton('Save schedule');
  await app.expectText('Schedule saved.');
  await app.expectText(
    /end of your pause.* due at 2:0\d\sPM on .* contacts at 3:0\d\sPM on /,
  );

  const alerts = panel.getAlerts(DAUGHTER_PHONE);
  await panel.advanceClock('+24 hours', '+24 hours');
  await expect(alerts).toHaveCount(0);
  await panel.advanceClock('+1 hour');
  await expect(alerts).toHaveCount(1);
});

test('Pause is the first section, and is in view without scrolling', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await expect(app.root.getByRole('heading', { level: 2 })).toHaveText([
    'Pause',
    'Schedule',
    'Sleep hours',
    'Reminders',
    'Alerts',
    'Language and widget',
    'Account',
    'Privacy consent',
    'About Stillwell',
  ]);
  await expect(app.getButton('Pause monitoring')).toBeInViewport({ ratio: 1 });
});

test('the language follows the phone until one is chosen, and reaches the server', async ({
  app,
  page,
  panel,
}) => {
  const picker = app.root.getByRole('combobox').filter({ hasText: '한국어' });
  const expectLocale = locale =>
    expect.poll(() => app.fetchResource('/settings')).toMatchObject({ locale });
  await app.pressButton('Settings');
  await expect(picker.getByRole('option', { selected: true })).toHaveText(
    'Same as the phone',
  );
  await expect(picker.getByRole('option')).toHaveText([
    'Same as the phone',
    'English',
    '한국어',
    '日本語',
    '简体中文',
    'Español',
    'Deutsch',
    'Français',
    'Italiano',
    'Português (Brasil)',
  ]);

  await picker.selectOption('Deutsch');
  await expectLocale('de');
  await panel.setLanguage('ko');
  await app.expectText(/\d+\. \p{L}+ \d{4}/u);
  await picker.selectOption({ index: 0 });
  await app.expectText(/\d{4}년/);
  await expectLocale('ko');

  await picker.selectOption('English');
  await expectLocale('en');
  await page.reload();
  await app.pressButton('Settings');
  await expect(picker).toHaveValue('en');
});

test('the policy and the support contact open, and About names the operator and version', async ({
  app,
  page,
}) => {
  const { name, supportContact } = await app.fetchResource('/operator');
  const getOpenedUrls = async () => (await app.getDeviceState()).openedUrls;
  await app.pressButton('Settings');
  await app.expectText(`This service is run by ${name}.`);
  await app.expectText(`Version ${packageJson.version}`);

  await app.pressControl(app.root.getByRole('link', { name: supportContact }));
  await app.pressControl(
    app.root.getByRole('link', { name: 'Privacy policy' }),
  );
  await expect
    .poll(getOpenedUrls)
    .toEqual([`mailto:${supportContact}`, expect.stringMatching(/\?lang=en$/)]);
  await page.goto(new URL((await getOpenedUrls())[1]).pathname);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/privacy/i);
});

test('the cards that fail to load offline are fetched on reconnecting', async ({
  app,
  panel,
}) => {
  await panel.setOption('Offline', true);
  await app.pressButton('Settings');
  await expect(app.getButton('Try again').first()).toBeVisible();
  await app.expectText(`Version ${packageJson.version}`);

  await panel.setOption('Offline', false);
  await app.expectText('You agreed on');
  await app.expectText('This service is run by');
  await expect(app.getButton('Try again')).toHaveCount(0);
});
