import { HOUR_MS } from '@stillwell/domain';

import { installNativeModules } from './nativeModules.js';

export const NOW = Date.parse('2027-01-07T09:00:00Z');
export const LABELS = {
  channelName: 'Erinnerungen',
  checkIn: 'Alles gut',
  snooze: 'Später',
};

export const buildReminder = (id, delayMs, snoozeAllowed = false) => ({
  id,
  at: NOW + delayMs,
  kind: id,
  title: `${id} title`,
  body: `${id} body`,
  snoozeAllowed,
});
export const LEAD = buildReminder('lead', HOUR_MS);
export const DEADLINE = buildReminder('deadline', 2 * HOUR_MS, true);
export const FINAL = buildReminder('final', 3 * HOUR_MS, true);

export const setUpGateway = platform => {
  jest.useFakeTimers({ now: NOW });
  const modules = installNativeModules(platform);
  const { AlarmType, EventType } = require('@notifee/react-native');
  const { createPushGateway } = require('../../src/adapters/pushGateway.js');
  const sendRequest = jest.fn().mockResolvedValue();
  return {
    gateway: createPushGateway({ apiClient: { sendRequest } }),
    notifee: modules.NotifeeApiModule,
    apns: modules.RNCPushNotificationIOS,
    sendRequest,
    AlarmType,
    EventType,
  };
};
