import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

// The check-in is at 05:00 UTC, so the contacts are texted at 18:00 UTC.
// London's offset depends on the season in which the test runs.
for (const [timeZone, reminderTime, alertTime, checkInTime] of [
  [
    'Europe/London',
    /[45]:3\d\sPM/,
    /[67]:0\d\sPM/,
    /(5:0\d AM UTC|6:0\d AM UTC\+1)\)/,
  ],
  ['GMT+09:00', /9:00\sPM/, /3:0\d\sAM/, /2:0\d PM UTC\+9\)/],
]) {
  test(`Home, the reminder, the preview and the SMS agree in ${timeZone}`, async ({
    app,
    page,
    panel,
  }) => {
    // The last request of the sync, which must not overlap a step of the clock.
    const syncResponse = page.waitForResponse('/push-token');
    await panel.setTimeZone(timeZone);
    await app.expectText(
      new RegExp(
        `remind you at ${reminderTime.source}.* contacts at ${alertTime.source}`,
      ),
    );
    await syncResponse;
    await panel.advanceClock('Next event');
    await expect(panel.getItem('Notifications')).toHaveText([alertTime]);

    await app.pressButton('Message');
    const preview = await app.getText(checkInTime).textContent();
    await panel.advanceClock('+12 hours');
    await expect(panel.getAlerts(DAUGHTER_PHONE).locator('p')).toHaveText(
      preview,
    );
  });
}
