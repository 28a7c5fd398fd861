import { saveState } from '../store/persistence.js';
import { setWidgetTheme } from '../store/slices/account.js';
import { publishState } from '../sync/publish.js';

export const saveWidgetTheme = theme => async dispatch => {
  dispatch(setWidgetTheme(theme));
  await dispatch(saveState());
  await dispatch(publishState());
};

export const requestReminderPermission =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    const isGranted = await pushGateway.requestPermission();
    await dispatch(publishState());
    return isGranted;
  };

/** Opens the system `page`; the sync on returning to the app reads the result. */
export const fixReminderSetting =
  page =>
  async (dispatch, getState, { pushGateway }) => {
    // After a refusal, the OS no longer shows its prompt.
    if (
      page !== 'permission' ||
      !(await dispatch(requestReminderPermission()))
    ) {
      await pushGateway.openSettings(page);
    }
  };
