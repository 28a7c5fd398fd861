import { sendRequest } from '../store/requests.js';
import { selectUser } from '../store/selectors/cycle.js';
import { addOperation, setCycle } from '../store/slices/account.js';

/** Takes over the widget's unsent check-ins, and the cycle it got for sent ones. */
export const importWidgetState =
  () =>
  async (dispatch, getState, { widget }) => {
    for (const operation of await widget.listOperations()) {
      dispatch(
        addOperation({ ...operation, kind: 'checkIn', source: 'widget' }),
      );
    }
    const record = await widget.readCycle();
    if (record?.accountId === selectUser(getState()).id) {
      dispatch(setCycle(record.cycle));
    }
  };

export const provideWidgetToken =
  () =>
  async (dispatch, getState, { widget }) => {
    if (!(await widget.hasToken())) {
      const { token } = await dispatch(
        sendRequest({ method: 'POST', path: '/auth/widget-token' }),
      );
      await widget.saveToken(token);
    }
  };
