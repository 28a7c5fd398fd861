import { setUpGateway } from '../../test/native/pushGatewaySetup.js';

const listFalseStatusKeys = async gateway =>
  Object.entries(await gateway.getStatus())
    .filter(([, value]) => value === false)
    .map(([key]) => key);

describe('on Android', () => {
  test.each([
    [{ blocked: true, importance: 0 }, ['isChannelEnabled', 'isAudible']],
    [{ importance: 2 }, ['isAudible']],
    [{ soundURI: undefined }, ['isAudible']],
    [{ importance: 3 }, []],
  ])('a channel with %p fails %j', async (changes, expected) => {
    const { gateway, notifee } = setUpGateway('android');
    Object.assign(notifee.channel, changes);
    expect(await listFalseStatusKeys(gateway)).toEqual(expected);
  });

  test('a channel that does not exist yet fails nothing', async () => {
    const { gateway, notifee } = setUpGateway('android');
    notifee.getChannel = async () => null;
    expect(await listFalseStatusKeys(gateway)).toEqual([]);
  });

  test('reports denied exact alarms', async () => {
    const { gateway, notifee } = setUpGateway('android');
    notifee.settings.android.alarm = 0;
    expect(await listFalseStatusKeys(gateway)).toEqual(['isExactAlarmAllowed']);
  });

  test('distinguishes restricted from optimized battery use', async () => {
    const { gateway, notifee } = setUpGateway('android');
    const { StillwellBackgroundSync } = require('react-native').NativeModules;
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await listFalseStatusKeys(gateway)).toEqual([
      'isBatteryUnrestricted',
    ]);
    StillwellBackgroundSync.isRestricted.mockResolvedValue(true);
    expect(await listFalseStatusKeys(gateway)).toContain('isBackgroundAllowed');
  });

  test.each([
    ['permission', 'openNotificationSettings', [null]],
    ['channel', 'openNotificationSettings', ['reminders']],
    ['sound', 'openNotificationSettings', ['reminders']],
    ['exactAlarm', 'openAlarmPermissionSettings', []],
    ['battery', 'openBatteryOptimizationSettings', []],
  ])('opens the %s settings', async (settingName, method, parameters) => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.openSettings(settingName);
    expect(notifee[method]).toHaveBeenCalledWith(...parameters);
  });
});

test.each(['sound', 'alert', 'lockScreen'])(
  'on iOS, a disabled %s setting fails isAudible',
  async name => {
    const { gateway, notifee } = setUpGateway('ios');
    notifee.settings.ios[name] = 0;
    expect(await listFalseStatusKeys(gateway)).toEqual(['isAudible']);
  },
);

test.each([
  ['android', 'background'],
  ['ios', 'permission'],
  ['ios', 'sound'],
])(
  "on %s, the %s setting opens the app's system page",
  async (platform, settingName) => {
    await setUpGateway(platform).gateway.openSettings(settingName);
    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  },
);
