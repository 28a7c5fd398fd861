import apn from '@parse/node-apn';
import { SECOND_MS } from '@stillwell/domain';

/** The server's push gateway; the parameter is config.apns. */
export const createApnsPushGateway = ({ topic, ...providerOptions }) => {
  const createProvider = () =>
    new apn.Provider({ ...providerOptions, connectionRetryLimit: 0 });
  let currentProvider = createProvider();

  // A provider keeps using a connection on which every request times out.
  const replaceProvider = provider => {
    if (provider === currentProvider) {
      currentProvider = createProvider();
      provider.shutdown();
    }
  };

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
      const provider = currentProvider;
      const { failed } = await provider.send(notification, deviceToken);
      if (failed.length > 0) {
        const [{ status, response, error }] = failed;
        if (!Number.isInteger(status)) {
          replaceProvider(provider);
        }
        throw new Error(
          `APNs request failed: ${response?.reason ?? error?.message}`,
        );
      }
    },
    close: () => currentProvider.shutdown(),
  };
};
