// The queue of check-ins and snoozes. It persists across a sign-out.
import { createSlice } from '@reduxjs/toolkit';

import { resetAccount, setUser } from './account.js';
import { restoreState } from './restoreState.js';

const markAllFailed = ({ pending }) => {
  for (const operation of pending) {
    operation.hasFailed = true;
  }
};

export const operationsSlice = createSlice({
  name: 'operations',
  initialState: {
    // Each is {id, kind, at, source, accountId, hasFailed, mayHaveArrived}. `at`
    // is device time, and `accountId` is null while the user is unidentified.
    pending: [],
  },
  reducers: {
    addOperation: ({ pending }, { payload: operation }) => {
      if (!pending.some(({ id }) => id === operation.id)) {
        pending.push(operation);
      }
    },
    markOperationSent: ({ pending }, { payload: operationId }) => {
      for (const operation of pending.filter(({ id }) => id === operationId)) {
        operation.mayHaveArrived = true;
      }
    },
    markOperationsFailed: markAllFailed,
    removeOperations: (state, { payload: ids }) => {
      state.pending = state.pending.filter(({ id }) => !ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restoreState, markAllFailed)
      .addCase(setUser, ({ pending }, { payload: user }) => {
        for (const operation of pending) {
          operation.accountId ??= user.id;
        }
      })
      .addCase(resetAccount, state => {
        state.pending = state.pending.filter(({ accountId }) => accountId);
      }),
});

export const {
  addOperation,
  markOperationSent,
  markOperationsFailed,
  removeOperations,
} = operationsSlice.actions;
