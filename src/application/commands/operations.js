import { nanoid } from '@reduxjs/toolkit';
import { isRepeatedCheckIn, isRepeatedSnooze } from '@stillwell/domain';

import {
  describeUnsentConsequence,
  describeUnsentOperation,
  summarizeUnsentStatus,
} from '../../i18n/messages/operations.js';
import { loadState, saveState } from '../store/persistence.js';
import { setToast, updateRuntime } from '../store/slices/runtime.js';
import {
  selectClockOffset,
  selectConfirmedCycle,
  selectDisplayedCycle,
  selectIsAppActive,
  selectPendingOperations,
  selectUser,
} from '../store/selectors/cycle.js';
import { addOperation } from '../store/slices/account.js';
import { reportError } from '../sync/errorReporting.js';
import { synchronize } from '../sync/syncAccount.js';

const CONFIRMATIONS = {
  checkIn: 'Checked in. Thank you.',
  snooze: 'Snoozed for 1 hour.',
};

const isRepeatedTap = (state, kind, at) => {
  const previousAt = state.runtime.lastTapTimes[kind] ?? null;
  return kind === 'snooze'
    ? isRepeatedSnooze(previousAt, at)
    : isRepeatedCheckIn(previousAt, at) &&
        selectDisplayedCycle(state)?.state !== 'Paused';
};

const queueOperation =
  kind =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const at = clock.now();

    if (!isRepeatedTap(state, kind, at)) {
      dispatch(
        addOperation({
          id: nanoid(),
          kind,
          at,
          source: 'app',
          accountId: selectUser(state).id,
        }),
      );
      dispatch(
        updateRuntime({
          lastTapTimes: { ...state.runtime.lastTapTimes, [kind]: at },
        }),
      );
    }
    dispatch(setToast({ message: 'Saved. Sending…' }));
  };

/** Syncs, and tells the user whether the tap of `kind` has reached the server. */
const sendQueue =
  kind =>
  async (dispatch, getState, { clock, pushGateway }) => {
    const error = await dispatch(synchronize());
    const state = getState();
    const operation = selectPendingOperations(state).at(-1);
    // An error toast at this point reports a refusal.
    if (!operation && !state.runtime.toast?.isError) {
      dispatch(
        setToast(
          selectIsAppActive(state) ? { message: CONFIRMATIONS[kind] } : null,
        ),
      );
    }
    if (!error || !operation) {
      return;
    }
    const now = clock.now() + selectClockOffset(state);
    const confirmedCycle = selectConfirmedCycle(state);
    if (!selectIsAppActive(state)) {
      await pushGateway.showNotice({
        title: describeUnsentOperation(operation),
        body: describeUnsentConsequence(confirmedCycle, now),
      });
      return;
    }
    dispatch(
      setToast({
        message: summarizeUnsentStatus(confirmedCycle, now),
        isError: true,
        operationId: operation.id,
        onRetry: state.runtime.isOnline
          ? () => dispatch(sendQueue(kind))
          : undefined,
      }),
    );
  };

/** Records a tap of `kind`, checkIn or snooze, from a screen or a notification. */
export const recordTap =
  kind =>
  async (dispatch, getState, { backgroundSync }) => {
    const loadError = await dispatch(loadState()).catch(error => error);
    if (!selectUser(getState())) {
      await dispatch(reportError(loadError ?? { code: 'unauthorized' }));
      return;
    }
    dispatch(queueOperation(kind));
    // The tap must still be sent if the user locks the phone at once.
    backgroundSync.requestBackgroundExecution();
    await dispatch(saveState());
    await dispatch(sendQueue(kind));
  };
