// The system settings that decide whether a reminder is shown, heard and on time.
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { isBackgroundRestricted } from './backgroundSync.js';
import { CHANNEL_ID } from './notificationContent.js';

const IOS_ALERT_SETTINGS = ['sound', 'alert', 'lockScreen'];

const openNotificationSettings = channelId =>
  Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings(channelId);

const SETTINGS_OPENERS = {
  permission: () => openNotificationSettings(),
  channel: () => openNotificationSettings(CHANNEL_ID),
  sound: () => openNotificationSettings(CHANNEL_ID),
  exactAlarm: () => notifee.openAlarmPermissionSettings(),
  // Android has no public intent for the battery page under App info.
  background: () => Linking.openSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED;

// `channel` is null on iOS, before Android 8 and until the channel is created.
const isSilenced = (settings, channel) =>
  channel
    ? channel.importance < AndroidImportance.DEFAULT || !channel.soundURI
    : IOS_ALERT_SETTINGS.some(
        name => settings.ios[name] === IOSNotificationSetting.DISABLED,
      );

export const getNotificationSettings = async () => {
  const [settings, channel, isRestricted, isBatteryOptimized] =
    await Promise.all([
      notifee.getNotificationSettings(),
      notifee.getChannel(CHANNEL_ID),
      isBackgroundRestricted(),
      notifee.isBatteryOptimizationEnabled(),
    ]);
  const isPermissionGranted = isAuthorized(settings);
  const isChannelEnabled = !channel?.blocked;
  return {
    isPermissionGranted,
    isChannelEnabled,
    isAudible:
      isPermissionGranted && isChannelEnabled && !isSilenced(settings, channel),
    isExactAlarmAllowed:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isBackgroundAllowed: !isRestricted,
    isBatteryUnrestricted: !isBatteryOptimized,
  };
};

export const requestPermission = async () =>
  isAuthorized(await notifee.requestPermission());

export const openSettings = settingName => SETTINGS_OPENERS[settingName]();
