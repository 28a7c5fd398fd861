import { sendRequest } from '../store/requests.js';
import { addOperation } from '../store/slices/operations.js';
import { storeCycle } from './accountRequests.js';

/** Imports the widget's unsent check-ins, and the cycle it received for sent ones. */
export const importWidgetState = async (dispatch, getState, { widget }) => {
  for (const operation of await widget.listOperations()) {
    dispatch(
      addOperation({
        ...operation,
        kind: 'checkIn',
        source: 'widget',
        hasFailed: true,
        mayHaveArrived: true,
      }),
    );
  }
  const response = await widget.readResponse();
  const { user, cycle } = getState().account;
  if (
    response &&
    response.accountId === user?.id &&
    response.cycle.revision > (cycle?.revision ?? -1)
  ) {
    dispatch(storeCycle(response.cycle));
  }
};

export const ensureWidgetToken = async (dispatch, getState, { widget }) => {
  if (!(await widget.hasToken())) {
    const { token: widgetToken } = await dispatch(
      sendRequest({ method: 'POST', path: '/auth/widget-token' }),
    );
    await widget.saveToken(widgetToken);
  }
};
