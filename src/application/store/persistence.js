import { createSelector } from '@reduxjs/toolkit';

import { createTransientError, logError } from './errors.js';
import { restoreQueries, selectStoredList, STORED_PATHS } from './queryApi.js';
import { restoreState } from './slices/restoreState.js';
import { updateRuntime } from './slices/runtime.js';
import { parseDocument, serializeDocument } from './storedDocument.js';

const STORAGE_KEY = 'state';
const STORED_SLICE_NAMES = [
  'account',
  'device',
  'drafts',
  'operations',
  'prompts',
];

// The keychain still holds the sign-in token, so the next sync fetches the user.
const RECOVERY_STATE = { account: { user: { id: null } } };

const zipObject = (keys, values) =>
  Object.fromEntries(keys.map((key, index) => [key, values[index]]));

const selectStoredQueries = createSelector(
  STORED_PATHS.map(path => state => selectStoredList(state, path)),
  (...lists) => zipObject(STORED_PATHS, lists),
);

const selectStoredState = createSelector(
  [
    selectStoredQueries,
    ...STORED_SLICE_NAMES.map(name => state => state[name]),
  ],
  (queries, ...slices) => ({
    ...zipObject(STORED_SLICE_NAMES, slices),
    queries,
  }),
);

const readStoredState = async (dispatch, getState, { storage, keychain }) => {
  const json = await storage.getItem(STORAGE_KEY).catch(error => {
    throw createTransientError(
      'storageUnavailable',
      `storage.getItem failed: ${error.message}`,
      error,
    );
  });
  if (json === null) {
    // An iOS keychain item survives a reinstall.
    await keychain.clearToken();
    return {};
  }
  try {
    return parseDocument(json);
  } catch (error) {
    // A SyntaxError's message can quote the stored text, which is personal data.
    const cause = error instanceof SyntaxError ? error.name : error.message;
    dispatch(logError(new Error(`Unreadable state: ${cause}`), 'loadState'));
    return RECOVERY_STATE;
  }
};

/** Loads the stored state once. After a failed read, the next call tries again. */
export const loadState =
  () =>
  (dispatch, getState, { enqueueLoad }) =>
    enqueueLoad(async () => {
      if (getState().runtime.isStateLoaded) {
        return;
      }
      const { queries = {}, ...slices } = await dispatch(readStoredState);
      dispatch(restoreQueries(queries));
      dispatch(restoreState(slices));
    });

/**
 * Resolves once the current state is in storage. Never rejects: a full disk
 * must not keep a check-in from the server.
 */
export const saveState =
  () =>
  (dispatch, getState, { storage, enqueueSave, savedStateCache }) =>
    enqueueSave(async () => {
      const storedState = selectStoredState(getState());
      if (
        !getState().runtime.isStateLoaded ||
        storedState === savedStateCache.value
      ) {
        return;
      }
      try {
        await storage.setItem(STORAGE_KEY, serializeDocument(storedState));
        savedStateCache.value = storedState;
        dispatch(updateRuntime({ hasSaveFailed: false }));
      } catch (error) {
        dispatch(logError(error, 'saveState'));
        dispatch(updateRuntime({ hasSaveFailed: true }));
      }
    });

/** Starts a save after each action that changes stored state. */
export const persistenceMiddleware =
  ({ dispatch, getState }) =>
  next =>
  action => {
    const previousState = selectStoredState(getState());
    const result = next(action);
    if (selectStoredState(getState()) !== previousState) {
      dispatch(saveState());
    }
    return result;
  };

export const mergeStoredSlices = (state, slices) => ({
  ...state,
  ...Object.fromEntries(
    STORED_SLICE_NAMES.map(name => [name, { ...state[name], ...slices[name] }]),
  ),
});
