import { describeError } from '../../i18n/messages/errors/index.js';
import { setToast } from '../store/slices/runtime.js';
import { selectIsAppActive } from '../store/selectors/cycle.js';

/** Tells the user about `error`: by a toast, or by a notification with the app closed. */
export const reportError =
  error =>
  async (dispatch, getState, { pushGateway }) => {
    const message = describeError(error);
    dispatch(setToast({ message, isError: true }));
    if (!selectIsAppActive(getState())) {
      // If this fails, the toast still shows at the next opening.
      await pushGateway
        .showNotice({ title: 'Please open Stillwell', body: message })
        .catch(() => {});
    }
  };
