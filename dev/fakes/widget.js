import { nanoid } from '@reduxjs/toolkit';
import { formatIsoTime } from '@stillwell/domain';

/** The widget's shared storage, and the part of the native widget that sends. */
export const createFakeWidget = ({ getState, setState }, apiClient, clock) => {
  const removeOperation = async operationId =>
    setState({
      widgetOperations: getState().widgetOperations.filter(
        ({ id }) => id !== operationId,
      ),
    });

  const sendOperations = async () => {
    for (const { id, at } of getState().widgetOperations) {
      const cycle = await apiClient.sendRequest({
        method: 'POST',
        path: '/checkins',
        token: getState().widgetToken,
        body: {
          id,
          at: formatIsoTime(at),
          deviceTime: formatIsoTime(clock.now()),
          source: 'widget',
        },
      });
      setState({ widgetSnapshot: { ...getState().widgetSnapshot, cycle } });
      await removeOperation(id);
    }
  };

  return {
    saveToken: async widgetToken => setState({ widgetToken }),
    hasToken: async () => getState().widgetToken !== null,
    writeSnapshot: async widgetSnapshot => setState({ widgetSnapshot }),
    readCycle: async () =>
      getState().widgetSnapshot?.cycle ? getState().widgetSnapshot : null,
    listOperations: async () => getState().widgetOperations,
    removeOperation,
    clear: async () =>
      setState({
        widgetToken: null,
        widgetSnapshot: null,
        widgetOperations: [],
      }),

    /** Stores a check-in, then sends it; after a failure it stays queued. */
    pressCheckIn: async () => {
      const { widgetOperations, widgetSnapshot } = getState();
      const operation = {
        id: nanoid(),
        at: clock.now(),
        accountId: widgetSnapshot.accountId,
      };
      setState({ widgetOperations: [...widgetOperations, operation] });
      await Promise.allSettled([sendOperations()]);
    },
  };
};
