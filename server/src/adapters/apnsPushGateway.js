import apn from '@parse/node-apn';
import { SECOND_MS } from '@stillwell/domain';

/** The server's push gateway; the parameter is config.apns. */
export const createApnsPushGateway = ({ topic, ...providerOptions }) => {
  const provider = new apn.Provider({
    ...providerOptions,
    connectionRetryLimit: 0,
  });
  return {
    send: async (deviceToken, reminder) => {
      const { id, kind, title, body, snoozeAllowed, expiresAt } = reminder;
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        // The local reminder has this identifier, so the two leave one entry.
        collapseId: id,
        expiry: Math.floor(expiresAt / SECOND_MS),
        alert: { title, body },
        sound: 'default',
        category: snoozeAllowed ? 'checkInOrSnooze' : 'checkIn',
        interruptionLevel: 'time-sensitive',
        payload: { kind },
      });
      const { failed } = await provider.send(notification, deviceToken);
      if (failed.length > 0) {
        const [{ response, error }] = failed;
        throw new Error(
          `APNs request failed: ${response?.reason ?? error?.message}`,
        );
      }
    },
    close: () => provider.shutdown(),
  };
};
