// Unsubmitted input by name. It persists across a restart, and is erased at
// sign-in, sign-out and withdrawal.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount } from './account.js';

const getInitialState = () => ({});

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: getInitialState,
  reducers: {
    setDraft: (state, { payload: { name, value } }) => {
      state[name] = value;
    },
    clearDrafts: getInitialState,
  },
  extraReducers: builder => builder.addCase(resetAccount, getInitialState),
});

export const { clearDrafts, setDraft } = draftsSlice.actions;
