// The toast holds no text, which is formatted at each render.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount } from './account.js';

const NON_FAILURE_OUTCOMES = ['sending', 'confirmed', 'superseded'];

export const isFailedResult = ({ outcome }) =>
  !NON_FAILURE_OUTCOMES.includes(outcome);

const initialState = {
  // {message, values}, where `message` is a FormatJS descriptor.
  confirmation: null,
  // A serialized error, with `onRetry` or `isFromPreviousScreen`.
  error: null,
  // The {id, kind, outcome, error} of check-ins and snoozes.
  results: [],
  // The failed results that preceded a mutation or a confirmation. They persist
  // across its toast and the closing of its screen.
  pinnedResults: [],
};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast: ({ pinnedResults }, { payload }) => ({
      ...initialState,
      pinnedResults,
      ...payload,
    }),
    pinFailedResults: toast => {
      toast.pinnedResults.push(...toast.results.filter(isFailedResult));
      toast.results = toast.results.filter(result => !isFailedResult(result));
    },
    dismissToast: () => initialState,
    dismissErrorToast: toast => {
      toast.error = null;
      toast.results = toast.results.filter(result => !isFailedResult(result));
    },
    dismissConfirmationToast: toast => {
      toast.confirmation = null;
      toast.results = toast.results.filter(isFailedResult);
    },
  },
  extraReducers: builder => builder.addCase(resetAccount, () => initialState),
});

export const {
  dismissConfirmationToast,
  dismissErrorToast,
  dismissToast,
  pinFailedResults,
  setToast,
} = toastSlice.actions;
