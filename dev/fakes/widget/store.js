// Mirrors WidgetStore.kt and WidgetStore.swift, with one device state key per file.
import { nanoid } from '@reduxjs/toolkit';

const getRevision = record => record?.cycle?.revision ?? -1;

export const createWidgetStore = ({ getState, setState }, clock) => {
  /** Returns the app's snapshot, with the widget's own cycle if its revision is higher. */
  const readSnapshot = () => {
    const { widgetSnapshot: snapshot, widgetResponse: response } = getState();
    if (getRevision(response) <= getRevision(snapshot)) {
      return snapshot;
    }
    return {
      ...snapshot,
      cycle: response.cycle,
      ...(response.writtenAt >= snapshot.writtenAt && {
        hasUnsentCheckIn: false,
        hasUnconfirmedChange: false,
      }),
    };
  };

  return {
    readToken: () => getState().widgetToken,
    saveToken: widgetToken => setState({ widgetToken }),
    removeToken: widgetToken => {
      if (getState().widgetToken === widgetToken) {
        setState({ widgetToken: null });
      }
    },
    readSnapshot,
    writeSnapshot: widgetSnapshot => {
      const previous = getState().widgetSnapshot;
      if (previous && previous.accountId !== widgetSnapshot.accountId) {
        setState({ widgetToken: null, widgetResponse: null });
      }
      setState({ widgetSnapshot });
    },
    saveCycle: (accountId, cycle) => {
      const snapshot = readSnapshot();
      if (
        snapshot?.accountId === accountId &&
        cycle.revision > getRevision(snapshot)
      ) {
        setState({
          widgetResponse: { accountId, cycle, writtenAt: clock.now() },
        });
      }
    },
    addOperation: () => {
      const { widgetOperations, widgetSnapshot } = getState();
      if (widgetSnapshot) {
        const { accountId } = widgetSnapshot;
        const operation = { id: nanoid(), at: clock.now(), accountId };
        setState({ widgetOperations: [...widgetOperations, operation] });
      }
    },
    listAccountOperations: () =>
      getState().widgetOperations.filter(
        ({ accountId }) => accountId === getState().widgetSnapshot?.accountId,
      ),
    removeOperation: operationId =>
      setState({
        widgetOperations: getState().widgetOperations.filter(
          ({ id }) => id !== operationId,
        ),
      }),
    clear: () =>
      setState({
        widgetToken: null,
        widgetSnapshot: null,
        widgetResponse: null,
        widgetOperations: [],
      }),
  };
};
