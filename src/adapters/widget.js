import { NativeModules } from 'react-native';

export const createWidget = () => {
  const { StillwellWidget } = NativeModules;
  return {
    saveToken: widgetToken => StillwellWidget.saveToken(widgetToken),
    hasToken: () => StillwellWidget.hasToken(),
    // A widget check-in after writtenAt overrides hasUnsentCheckIn and hasUnconfirmedChange.
    writeSnapshot: snapshot =>
      StillwellWidget.writeSnapshot(
        JSON.stringify({ ...snapshot, writtenAt: Date.now() }),
      ),
    // Resolves to the last {accountId, cycle} that the widget received, or null.
    readResponse: async () => {
      const json = await StillwellWidget.readResponse();
      return json ? JSON.parse(json) : null;
    },
    listOperations: () => StillwellWidget.listOperations(),
    removeOperation: id => StillwellWidget.removeOperation(id),
    clear: () => StillwellWidget.clear(),
  };
};
