// Tells the user the outcomes of check-ins and snoozes.
import { formatOperationResult } from '../../i18n/messages/operations.js';
import { runOptionalStep, serializeError } from '../store/errors.js';
import { selectIsAppActive } from '../store/selectors/device.js';
import { dismissToast, setToast } from '../store/slices/toast.js';
import {
  showOpenAppNotification,
  updateErrorNotification,
} from './errorReporting.js';

const FINAL_FAILURE_OUTCOMES = ['rejected', 'tooOld', 'beforePause'];

const isConfirmedCheckIn = ({ kind, outcome }) =>
  kind === 'checkIn' && outcome === 'confirmed';

// A result supersedes earlier ones of its kind, and a confirmed check-in all.
const listLatestResults = results =>
  results
    .slice(Math.max(results.findLastIndex(isConfirmedCheckIn), 0))
    .filter(
      result => result === results.findLast(({ kind }) => kind === result.kind),
    )
    .map(({ error, ...result }) => ({
      ...result,
      error: error && serializeError(error),
    }));

export const showResultsToast = results =>
  setToast({ results: listLatestResults(results), pinnedResults: [] });

const vibrateDevice = () =>
  runOptionalStep('vibrateDevice', (dispatch, getState, { haptics }) =>
    haptics.vibrate(),
  );

/** Reports the `results` of a flush in which the server answered an operation. */
export const reportResults = results => async (dispatch, getState) => {
  const isAppActive = selectIsAppActive(getState());
  const latestResults = listLatestResults(results);
  const failure = latestResults.findLast(({ outcome }) =>
    FINAL_FAILURE_OUTCOMES.includes(outcome),
  );
  // A background sync can run at night.
  if (isAppActive && latestResults.some(isConfirmedCheckIn)) {
    dispatch(vibrateDevice());
  }
  // A confirmation would be out of date by the next opening.
  dispatch(isAppActive || failure ? showResultsToast(results) : dismissToast());
  await dispatch(
    failure && !isAppActive
      ? showOpenAppNotification(formatter =>
          formatOperationResult(failure, formatter),
        )
      : updateErrorNotification(true),
  );
};
