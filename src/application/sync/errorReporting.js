// Tells the user of an error: by a toast and, with the app closed, by the one
// error notification.
import { getDateReferenceTime } from '@stillwell/domain';

import { formatError } from '../../i18n/messages/errors/index.js';
import { formatNotificationLabels } from '../../i18n/messages/native.js';
import {
  formatOpenAppTitle,
  formatUnsentStatus,
} from '../../i18n/messages/operations.js';
import { runOptionalStep, serializeError } from '../store/errors.js';
import { selectUnsentStatus } from '../store/selectors/cycle.js';
import {
  selectIsAppActive,
  selectServerTime,
} from '../store/selectors/device.js';
import { selectFormatter } from '../store/selectors/locale.js';
import { setToast } from '../store/slices/toast.js';

const findErrorNotification = async pushGateway =>
  (await pushGateway.listDisplayedNotifications()).find(({ kind }) => !kind);

const showErrorNotification = content =>
  runOptionalStep(
    'showErrorNotification',
    (dispatch, getState, { pushGateway }) =>
      pushGateway.showErrorNotification(
        content,
        formatNotificationLabels(selectFormatter(getState())),
      ),
  );

export const showOpenAppNotification = formatBody => (dispatch, getState) => {
  const formatter = selectFormatter(getState());
  return dispatch(
    showErrorNotification({
      title: formatOpenAppTitle(formatter),
      body: formatBody(formatter),
    }),
  );
};

const getUnsentContent = (dispatch, getState, { clock }) => {
  const state = getState();
  const now = selectServerTime(state, clock.now());
  const status = selectUnsentStatus(state, now);
  if (!status) {
    return null;
  }
  const formatter = selectFormatter(state);
  const referenceTime = getDateReferenceTime(
    status.alertAt ?? now,
    now,
    formatter,
  );
  return formatUnsentStatus(status, formatter, referenceTime);
};

/** With the app closed and the queue not empty, says that it has not arrived. */
export const showUnsentNotification = () => async (dispatch, getState) => {
  const content = dispatch(getUnsentContent);
  if (content && !selectIsAppActive(getState())) {
    await dispatch(showErrorNotification(content));
  }
};

/**
 * Keeps a displayed error notification true: it follows the unsent status, and
 * with an empty queue it is dismissed if `isObsolete`.
 */
export const updateErrorNotification = isObsolete =>
  runOptionalStep(
    'updateErrorNotification',
    async (dispatch, getState, { pushGateway }) => {
      const notification = await findErrorNotification(pushGateway);
      if (!notification) {
        return;
      }
      const content = dispatch(getUnsentContent);
      if (content && content.body !== notification.body) {
        await dispatch(showErrorNotification(content));
      } else if (!content && isObsolete) {
        await pushGateway.dismissNotifications([notification.id]);
      }
    },
  );

export const reportError = error => async (dispatch, getState) => {
  dispatch(setToast({ error: serializeError(error) }));
  if (!selectIsAppActive(getState())) {
    await dispatch(
      showOpenAppNotification(formatter => formatError(error, formatter)),
    );
  }
};
