// Which one-time prompts Home has yet to show on this device.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount, setCycle } from './account.js';

const initialState = {
  pending: { otherDevices: false, sleepHours: true, firstSteps: false },
  completedSteps: { tellContacts: false, testSms: false, widget: false },
};

export const promptsSlice = createSlice({
  name: 'prompts',
  initialState,
  reducers: {
    dismissPrompt: ({ pending }, { payload: promptName }) => {
      pending[promptName] = false;
    },
    completeFirstStep: ({ completedSteps }, { payload: stepName }) => {
      completedSteps[stepName] = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(resetAccount, () => ({
        ...initialState,
        pending: { ...initialState.pending, otherDevices: true },
      }))
      // Set during Setup and not by Start, whose response can be lost.
      .addCase(setCycle, ({ pending }, { payload: { stopReason } }) => {
        pending.firstSteps ||= stopReason === 'setupIncomplete';
      }),
});

export const { completeFirstStep, dismissPrompt } = promptsSlice.actions;
