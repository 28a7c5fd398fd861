import { MINUTE_MS } from '@stillwell/domain';

import { readContent } from './content.js';
import { createCheckInSender } from './sender.js';
import { createWidgetStore } from './store.js';

// The earliest reload that the iOS widget requests after a failed send.
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** The widget adapter, followed by the behaviour of the native widget. */
export const createFakeWidget = (device, adapters) => {
  const { clock, locale } = adapters;
  const store = createWidgetStore(device, clock);
  const sendOperations = createCheckInSender(device, store, adapters);
  let retryAt = 0;

  const attemptSend = async () => {
    retryAt = clock.now() + RETRY_INTERVAL_MS;
    await Promise.allSettled([sendOperations()]);
  };

  return {
    saveToken: async widgetToken => store.saveToken(widgetToken),
    hasToken: async () => store.readToken() !== null,
    writeSnapshot: async snapshot =>
      store.writeSnapshot({ ...snapshot, writtenAt: clock.now() }),
    readResponse: async () => device.getState().widgetResponse,
    listOperations: async () => device.getState().widgetOperations,
    removeOperation: async id => store.removeOperation(id),
    clear: async () => store.clear(),

    readSnapshot: store.readSnapshot,
    getContent: () => readContent(store, locale, clock.now()),
    /** Stores a check-in, then sends it; after a failure it stays queued. */
    pressCheckIn: () => {
      store.addOperation();
      return attemptSend();
    },
    retryIfDue: async () => {
      if (retryAt <= clock.now()) {
        await attemptSend();
      }
    },
  };
};
