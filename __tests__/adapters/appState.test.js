import { AppState } from 'react-native';

import { createAppState } from '../../src/adapters/appState.js';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports %s as %s', (state, expected) => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
  expect(createAppState().isActive()).toBe(expected);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  createAppState().subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
