import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { createWidgetStore } from '../../dev/fakes/widget/store.js';

/** Mocks the StillwellWidget module. Tests act as the widget through `device` or `store`. */
export const createWidgetModule = () => {
  const device = createDeviceState({ timeZone: 'UTC', locale: 'en-US' });
  const store = createWidgetStore(device, { now: () => Date.now() });
  return {
    device,
    store,
    saveToken: async widgetToken => store.saveToken(widgetToken),
    hasToken: async () => store.readToken() !== null,
    writeSnapshot: async json => store.writeSnapshot(JSON.parse(json)),
    readResponse: async () => {
      const { widgetResponse } = device.getState();
      return widgetResponse && JSON.stringify(widgetResponse);
    },
    listOperations: async () => device.getState().widgetOperations,
    removeOperation: async id => store.removeOperation(id),
    clear: async () => store.clear(),
  };
};
