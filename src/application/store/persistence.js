import { setToast, updateRuntime } from './slices/runtime.js';
import { restoreState } from './slices/account.js';

const STORAGE_KEY = 'state';
const FORMAT_VERSION = 1;

/** Loads the stored state once. After a failed read, the next call tries again. */
export const loadState =
  () =>
  (dispatch, getState, { storage, keychain, enqueueLoad }) =>
    enqueueLoad(async () => {
      if (getState().runtime.storageStatus === 'loaded') {
        return;
      }
      try {
        const document = JSON.parse(await storage.getItem(STORAGE_KEY));
        if (document) {
          dispatch(restoreState(document.state));
        } else {
          // An iOS keychain item survives a reinstall.
          await keychain.clearToken();
        }
        dispatch(updateRuntime({ storageStatus: 'loaded' }));
      } catch (error) {
        dispatch(updateRuntime({ storageStatus: 'failed' }));
        throw error;
      }
    });

/** Never rejects: a full disk must not keep a check-in from the server. */
export const saveState =
  () =>
  (dispatch, getState, { storage, enqueueSave }) =>
    enqueueSave(() =>
      storage.setItem(
        STORAGE_KEY,
        JSON.stringify({
          formatVersion: FORMAT_VERSION,
          state: getState().stored,
        }),
      ),
    ).catch(() => {
      const message =
        'Stillwell could not save to this phone. Free up some storage space.';
      dispatch(setToast({ message, isError: true }));
    });
