// The toast holds no text, which is formatted at each render. It is null or:
// - {message, values}: a confirmation, with a FormatJS descriptor;
// - {error, onRetry, isFromPreviousScreen}: a serialized error;
// - {results}: the {id, kind, outcome, error} of check-ins and snoozes.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount } from './account.js';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: { setToast: (state, { payload }) => payload },
  extraReducers: builder => builder.addCase(resetAccount, () => null),
});

export const { setToast } = toastSlice.actions;
