import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import {
  buildReminder,
  DEADLINE,
  FINAL,
  LABELS,
  LEAD,
  NOW,
  setUpGateway,
} from '../../test/native/pushGatewaySetup.js';

const listTriggerTimes = ({ triggers }) =>
  [...triggers].map(([id, { trigger }]) => [id, trigger.timestamp]);

describe.each(['android', 'ios'])('on %s', platform => {
  test('replaces the scheduled reminders and skips past ones', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([LEAD, DEADLINE, FINAL], LABELS);
    await gateway.scheduleReminders(
      [buildReminder('deadline', 0), buildReminder('final', 4 * HOUR_MS)],
      LABELS,
    );
    expect(listTriggerTimes(notifee)).toEqual([['final', NOW + 4 * HOUR_MS]]);
  });

  test('recreates unchanged triggers, which may have lost their alarm', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL], LABELS);
    await gateway.scheduleReminders([FINAL], LABELS);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  test('keeps the old reminders after a failure, and accepts the next call', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL], LABELS);
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('SQLITE_FULL'),
    );
    await expect(gateway.scheduleReminders([LEAD], LABELS)).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(listTriggerTimes(notifee)).toEqual([['final', FINAL.at]]);
    await gateway.scheduleReminders([LEAD], LABELS);
    expect(listTriggerTimes(notifee)).toEqual([['lead', LEAD.at]]);
  });

  test('unregister removes everything, also during scheduling', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    notifee.displayed.set('lead', {});
    await Promise.all([
      gateway.scheduleReminders([LEAD, DEADLINE, FINAL], LABELS),
      gateway.unregister(),
    ]);
    expect(notifee.triggers.size).toBe(0);
    expect(notifee.displayed.size).toBe(0);
  });
});

describe('Android only', () => {
  test.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with the alarm setting %i uses %s', async (setting, alarmType) => {
    const { gateway, notifee, AlarmType } = setUpGateway('android');
    notifee.settings.android.alarm = setting;
    await gateway.scheduleReminders([FINAL], LABELS);
    expect(notifee.triggers.get('final').trigger.alarmManager).toEqual({
      type: AlarmType[alarmType],
    });
  });

  test('shows a reminder whose alarm is late instead of cancelling it', async () => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([LEAD, DEADLINE, FINAL], LABELS);
    jest.setSystemTime(DEADLINE.at + 10 * MINUTE_MS);
    await gateway.scheduleReminders([{ ...FINAL, at: FINAL.at + 300 }], LABELS);
    expect([...notifee.displayed.keys()]).toEqual(['deadline']);
    expect([...notifee.triggers.keys()]).toEqual(['final']);
  });

  test.each([
    ['moved', [buildReminder('final', 27 * HOUR_MS)]],
    ['ended', []],
  ])('drops a late reminder when the cycle has %s', async (_, reminders) => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([DEADLINE, FINAL], LABELS);
    jest.setSystemTime(DEADLINE.at + 10 * MINUTE_MS);
    await gateway.scheduleReminders(reminders, LABELS);
    expect(notifee.displayed.size).toBe(0);
    expect(notifee.triggers.has('deadline')).toBe(false);
  });
});

describe('iOS only', () => {
  test("replaces the widget's reminders, which Notifee lists without content", async () => {
    const { gateway, notifee } = setUpGateway('ios');
    notifee.triggers.set('evening', {});
    await gateway.scheduleReminders([FINAL], LABELS);
    expect(listTriggerTimes(notifee)).toEqual([['final', FINAL.at]]);
  });
});
