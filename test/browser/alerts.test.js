import {
  DAUGHTER_PHONE,
  expect,
  NEIGHBOUR_PHONE,
  test,
} from './support/fixtures.js';
import { getIcon } from './support/icons.js';

const CORRECTED_PHONE = '+12015550151';

test('Home and History say who was told, and "delivered" needs a receipt', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+24 hours');
  await panel.pressButton('Report delivered', panel.getAlerts(DAUGHTER_PHONE));
  await app.pressButton("I'm OK");

  const expectedLines = [
    'Alert: delivered',
    '“All is well”: sent, arrival not confirmed',
    'Alert: sent, arrival not confirmed',
    '“All is well”: sent, arrival not confirmed',
  ];
  const lines = app.getText(/^(Alert|“All is well”):/);
  await expect(lines).toHaveText(expectedLines);
  await expect(getIcon(app.root, 'circle-check')).toHaveCount(1);
  await expect(getIcon(app.root, 'send')).toHaveCount(3);
  await app.pressButton('History');
  await expect(lines).toHaveText(expectedLines);
});

test('"Who was told" shows when an offline check-in ends the alert hours later', async ({
  app,
  panel,
}) => {
  await panel.advanceClock('+12 hours', 'Next event');
  await panel.setOption('Offline', true);
  await app.pressButton("I'm OK");
  await panel.repeatClockStep('+1 hour', 10);
  await panel.setOption('Offline', false);
  await app.expectState('Active');
  await app.expectText('We began texting your contacts');

  await panel.advanceClock('+12 hours');
  await app.pressButton("I'm OK");
  await app.expectState('Active');
  await panel.repeatClockStep('+1 hour', 6);
  await app.expectNoText('Who was told');
});

for (const [description, isFailing, previousStatus] of [
  ['is being retried', true, 'did not get through'],
  ['was sent', false, 'sent, arrival not confirmed'],
]) {
  test(`a number corrected after its alert ${description} gets the alert and "all is well"`, async ({
    app,
    panel,
  }) => {
    await panel.advanceClock('+12 hours');
    if (isFailing) {
      await panel.pressForNumber('Fail SMS', DAUGHTER_PHONE);
    }
    await panel.advanceClock('+1 hour');
    await app.pressButton('Contacts');
    await app.pressButton('Edit Daughter');
    await app.submitContact('Daughter', CORRECTED_PHONE);
    await app.expectText('Contact saved.');
    await expect(panel.getAlerts(CORRECTED_PHONE)).toHaveCount(1);
    await app.pressButton('Back');
    await app.pressButton("I'm OK");

    await expect(panel.getSms(CORRECTED_PHONE, 'All is well')).toHaveCount(1);
    await expect(app.getText(/^Daughter$/)).toHaveCount(2);
    await app.expectText(
      `DaughterAlert: ${previousStatus}This was for their old number.`,
    );
  });
}

test('"Who was told" dials each contact, also offline with no details', async ({
  app,
  panel,
}) => {
  await panel.setOption('Offline', true);
  await panel.advanceClock('+24 hours');
  await app.expectText('We have no details yet.');
  await app.pressButton('Call Neighbour');

  await panel.setOption('Offline', false);
  await app.expectText('We began texting your contacts');
  await app.pressButton('Call Daughter');
  expect((await app.getDeviceState()).dialedNumbers).toEqual([
    NEIGHBOUR_PHONE,
    DAUGHTER_PHONE,
  ]);
});

test('a retry is shown only while it is pending, and a deleted contact keeps its row', async ({
  app,
  panel,
}) => {
  const lines = app.getText(/^Alert:/);
  const retryText = 'Alert: has not got through yet. We will keep trying.';
  await panel.advanceClock('+12 hours');
  await panel.setOption('Gateway down', true);
  await panel.advanceClock('+1 hour', '+1 hour');
  await expect(lines).toHaveText([retryText, retryText]);

  await app.pressButton('Contacts');
  await app.pressButton('Delete Daughter');
  await app.pressDialogButton('Delete contact');
  await app.pressButton('Back');
  await expect(lines).toHaveText(['Alert: did not get through', retryText]);
  await expect(app.getButton('Call Daughter')).toBeHidden();

  await app.pressButton('History');
  await app.expectText('This person is no longer your contact.');
  await panel.setOption('Gateway down', false);
  await panel.advanceClock('+1 hour');
  await expect(lines).toHaveText([
    'Alert: did not get through',
    'Alert: sent, arrival not confirmed',
  ]);
});

test('"Who was told" precedes the warnings only during the alert', async ({
  app,
  panel,
}) => {
  await panel.pressForNumber('Block', DAUGHTER_PHONE);
  await panel.advanceClock('+12 hours', '+1 hour');
  const texts = app.getText(/Who was told|asked to be removed/);
  await expect(texts).toHaveText([/Who was told/, /asked to be removed/]);
  await app.pressButton("I'm OK");
  await expect(texts).toHaveText([/asked to be removed/, /Who was told/]);
});
