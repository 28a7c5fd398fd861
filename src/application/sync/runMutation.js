import { saveState } from '../store/persistence.js';
import { setToast } from '../store/slices/runtime.js';
import { setUnconfirmedChange } from '../store/slices/account.js';
import { synchronize, synchronizeOrThrow } from './syncAccount.js';

/**
 * Runs the thunk `change` between two syncs. The first lets queued taps count
 * under the rules they were made under. The second fetches the effects, which
 * a change can have even when its response is lost.
 */
export const applyChange = change => async dispatch => {
  dispatch(setToast(null));
  await dispatch(synchronizeOrThrow());
  dispatch(setUnconfirmedChange(true));
  await dispatch(saveState());
  try {
    return await dispatch(change);
  } finally {
    // A sync that overlapped the change may have cleared the flag too early.
    dispatch(setUnconfirmedChange(true));
    await dispatch(synchronize());
  }
};
