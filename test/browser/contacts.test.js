import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';

const SON_PHONE = '+12015550151';

test('at five contacts, the reason replaces the Add button', async ({
  app,
}) => {
  await app.pressButton('Contacts');
  for (const index of [3, 4, 5]) {
    await app.addContact(`Contact ${index}`, `201 555 016${index}`);
  }
  await expect(
    app.getText('You have 5 contacts, the most allowed.'),
  ).toBeInViewport({ ratio: 1 });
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
  expect(await app.fetchResource('/contacts')).toMatchObject([
    { name: 'Neighbour' },
  ]);
});

test('"Tell my contacts" rejects an empty note and passes an edited one to the share sheet', async ({
  app,
  panel,
}) => {
  await app.pressButton('Contacts');
  await app.pressControl(app.getText('Tell my contacts'));
  await expect(app.getField('Your note')).toHaveValue(
    /save the number.*Do Not Disturb.*It starts with \[Grandma\]/s,
  );
  await app.getField('Your note').fill(' \n\u200b');
  await app.pressButton('Share');
  await app.expectText('Write a note first.');
  await expect(panel.getSection('Phone activity')).not.toContainText(
    'Share sheet',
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

test('a rate-limited notice shows its time, and an alert does not wait for it', async ({
  app,
  panel,
}) => {
  await app.pressButton('Contacts');
  for (let noticeCount = 1; noticeCount <= 3; noticeCount += 1) {
    await app.addContact('Son', SON_PHONE);
    await expect(panel.getSms(SON_PHONE, 'added you')).toHaveCount(noticeCount);
    await app.pressButton('Delete Son');
    await app.pressDialogButton('Delete contact');
  }
  await app.addContact('Son', SON_PHONE);
  await app.expectText(/has to wait until 2:0\d\sPM tomorrow/);

  await panel.advanceClock('+12 hours', '+1 hour');
  await expect(panel.getAlerts(SON_PHONE)).toHaveCount(1);
  await panel.advanceClock('+12 hours');
  await expect(panel.getSms(SON_PHONE, 'added you')).toHaveCount(4);
  await app.expectNoText('has to wait');
});

test('a gateway failure is shown as retried, and clears on recovery', async ({
  app,
  panel,
}) => {
  await panel.setOption('Gateway down', true);
  await app.pressButton('Contacts');
  await app.addContact('Son', SON_PHONE);
  await panel.advanceClock('+1 hour');
  await app.expectText('a problem on our side. We will keep trying.');
  await app.expectNoText('Correct the number');

  await panel.setOption('Gateway down', false);
  await panel.advanceClock('+1 hour');
  await app.expectNoText('Our last text failed');
});

test('a failed number stays marked until a new SMS is sent', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+12 hours');
  await panel.pressForNumber('Fail SMS', DAUGHTER_PHONE);
  await panel.advanceClock('+1 hour', '+1 hour');
  await app.pressButton('Contacts');
  await app.expectText('Correct the number');
  await app.pressButton('Send again to Daughter');
  await app.expectText('Our last text failed. A new one has not gone out yet.');
  await expect(app.getButton('Send again to Daughter')).toBeHidden();

  await panel.pressForNumber('Restore SMS', DAUGHTER_PHONE);
  await panel.advanceClock('+1 hour');
  await app.expectNoText('Our last text failed');
});
