// The toast holds no text, which is formatted at each render. It is null or:
// - {message, values}: a confirmation, with a FormatJS descriptor;
// - {error, onRetry, isFromPreviousScreen}: a serialized error;
// - {results}: the {id, kind, outcome, error} of check-ins and snoozes. If one
//   failed, a later confirmation's {message, values} is added to them.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount } from './account.js';

export const SUCCESS_OUTCOMES = ['sending', 'confirmed', 'superseded'];

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    setToast: (state, { payload }) => payload,
    removeConfirmations: toast => {
      if (toast?.error) {
        return toast;
      }
      const results = toast?.results?.filter(
        ({ outcome }) => !SUCCESS_OUTCOMES.includes(outcome),
      );
      return results?.length > 0 ? { results } : null;
    },
  },
  extraReducers: builder => builder.addCase(resetAccount, () => null),
});

export const { removeConfirmations, setToast } = toastSlice.actions;
