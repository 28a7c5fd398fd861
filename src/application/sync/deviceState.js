import { readDeviceLocale } from '../store/deviceLocale.js';
import { runOptionalStep } from '../store/errors.js';
import { loadState } from '../store/persistence.js';
import { selectLocaleReport } from '../store/selectors/locale.js';
import { setReportedLocale } from '../store/slices/account.js';
import { importWidgetState } from './widgetSync.js';

// A change on this device is reported by any sync, also in the background.
const invalidateLocaleReport = (dispatch, getState) => {
  const { reportedLocale } = getState().account;
  const report = selectLocaleReport(getState());
  if (JSON.stringify(reportedLocale) !== JSON.stringify(report)) {
    dispatch(setReportedLocale(null));
  }
};

/** Reads all that changes without the app: its storage, the locale and the widget's files. */
export const readDeviceState = () => async dispatch => {
  await dispatch(loadState());
  dispatch(readDeviceLocale());
  dispatch(invalidateLocaleReport);
  await dispatch(runOptionalStep('importWidgetState', importWidgetState));
};
