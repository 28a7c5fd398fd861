// Choices that are stored on the device.
import { setPreferences } from '../store/slices/device.js';
import { publishState } from '../sync/publish.js';
import { syncAccount } from '../sync/syncAccount.js';

export const saveWidgetTheme = widgetTheme => async dispatch => {
  dispatch(setPreferences({ widgetTheme }));
  await dispatch(publishState());
};

/** `language` is a key of LANGUAGES, or null to follow the phone. Works offline. */
export const saveLanguage = language => async dispatch => {
  dispatch(setPreferences({ language }));
  await dispatch(syncAccount());
};
