import 'react-native-gesture-handler/jestSetup';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import App from '../../src/App.js';
import { startOfflineApp, STORED_CYCLE } from './startOfflineApp.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const DEADLINE_AT = Date.parse(STORED_CYCLE.deadlineAt);

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderHome = async now => {
  jest.useFakeTimers({ now });
  const { device, adapters, store } = await startOfflineApp();
  render(<App store={store} adapters={adapters} />);
  await advanceTime(SECOND_MS);
  return { device, adapters };
};

test('a tick renders only the countdown', async () => {
  await renderHome(DEADLINE_AT - 10 * MINUTE_MS);
  const listTextProps = () =>
    screen.getAllByText(/./).map(({ props }) => props);
  const previousProps = listTextProps();
  await advanceTime(SECOND_MS);

  const renderedTexts = listTextProps()
    .filter(props => !previousProps.includes(props))
    .map(({ children }) => children);
  expect(renderedTexts).toEqual([
    '9\u00a0min 58\u00a0s',
    'until your next check-in is due',
  ]);
});

test('a state change is announced, and the countdown is not', async () => {
  await renderHome(DEADLINE_AT - 5 * SECOND_MS);
  AccessibilityInfo.announceForAccessibility.mockClear();
  for (let index = 0; index < 10; index += 1) {
    await advanceTime(SECOND_MS);
  }
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Status: Due'],
  ]);
});

test('no timer runs in the background, and Home is current on return', async () => {
  const { device } = await renderHome(DEADLINE_AT - 10 * MINUTE_MS);
  act(() => device.setState({ isAppActive: false }));
  await advanceTime(SECOND_MS);
  expect(jest.getTimerCount()).toBe(0);

  await advanceTime(HOUR_MS);
  await act(async () => device.setState({ isAppActive: true }));
  expect(screen.getByText('In grace')).toBeVisible();
});

test('reaching the deadline requests the current cycle', async () => {
  const { adapters } = await renderHome(DEADLINE_AT - 1.5 * SECOND_MS);
  // The first request is the locale report, which format version 1 lacks.
  const sendRequest = jest
    .spyOn(adapters.apiClient, 'sendRequest')
    .mockResolvedValueOnce({ cycle: STORED_CYCLE });
  await advanceTime(0.4 * SECOND_MS);
  expect(sendRequest).not.toHaveBeenCalled();

  await advanceTime(0.2 * SECOND_MS);
  await advanceTime(0.1 * SECOND_MS);
  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/cycle' }),
  );
});
