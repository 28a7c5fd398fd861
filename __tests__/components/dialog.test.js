import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';

import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { createAppStore } from '../../src/application/store/store.js';
import Dialog from '../../src/components/feedback/Dialog.js';
import ModalHost from '../../src/components/layout/ModalHost.js';
import { FormatterContext } from '../../src/hooks/ui/useFormatter.js';
import { createFormatter } from '../../src/i18n/formatter.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const store = createAppStore(
  createFakeAdapters(createDeviceState(), { clock: { now: Date.now } }),
);
const formatter = createFormatter({ getUtcOffsetMin: () => 0 });

const Providers = ({ children }) => (
  <Provider store={store}>
    <FormatterContext value={formatter}>
      <ModalHost>{children}</ModalHost>
    </FormatterContext>
  </Provider>
);

const createDialogs = (...titles) => (
  <>
    {titles.map(title => (
      <Dialog key={title} title={title} confirmLabel="Confirm" />
    ))}
  </>
);

test.each([
  ['danger', 600, 0],
  ['danger', 1300, 0],
  ['danger', 1500, 1],
  ['primary', 600, 1],
])(
  'a %s button pressed %i ms after opening confirms %i times',
  async (confirmVariant, delayMs, expectedCount) => {
    const onConfirm = jest.fn();
    render(
      <Dialog
        title="Title"
        confirmLabel="Confirm"
        confirmVariant={confirmVariant}
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />,
      { wrapper: Providers },
    );
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a dialog that replaces another in one commit uses the same Modal', () => {
  render(createDialogs('First'), { wrapper: Providers });
  const { instance } = screen.UNSAFE_getByType(Modal);
  expect(instance).not.toBeNull();

  screen.rerender(createDialogs('Second'));
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(instance);
  expect(screen.getByRole('heading')).toHaveTextContent('Second');

  screen.rerender(createDialogs());
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('only the last mounted dialog is rendered', () => {
  render(createDialogs('First'), { wrapper: Providers });
  screen.rerender(createDialogs('Second', 'First'));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByRole('heading')).toHaveTextContent('Second');

  screen.rerender(createDialogs('First'));
  expect(screen.getByRole('heading')).toHaveTextContent('First');
});
