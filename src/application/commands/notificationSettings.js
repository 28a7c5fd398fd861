import { publishState } from '../sync/publish.js';

export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    const isGranted = await pushGateway.requestPermission();
    await dispatch(publishState());
    return isGranted;
  };

/** Opens the system page for `settingName`; the sync on returning reads the result. */
export const enableNotificationSetting =
  settingName =>
  async (dispatch, getState, { pushGateway }) => {
    // After a denial, the OS no longer shows its prompt.
    if (
      settingName !== 'permission' ||
      !(await dispatch(requestNotificationPermission()))
    ) {
      await pushGateway.openSettings(settingName);
    }
  };
