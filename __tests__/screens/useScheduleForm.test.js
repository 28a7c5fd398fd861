import { DEFAULT_SETTINGS } from '@stillwell/domain';
import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { Provider } from 'react-redux';

import { setSettings } from '../../src/application/store/slices/account.js';
import { useScheduleForm } from '../../src/screens/settings/useScheduleForm.js';
import { startOfflineApp, STORED_CYCLE } from './startOfflineApp.js';

jest.useFakeTimers();

const startSignedInStore = async () => {
  const { adapters, store } = await startOfflineApp();
  store.dispatch(setSettings(DEFAULT_SETTINGS));
  jest
    .spyOn(adapters.apiClient, 'sendRequest')
    .mockImplementation(async ({ body }) => ({
      ...DEFAULT_SETTINGS,
      ...body,
      cycle: STORED_CYCLE,
    }));
  return store;
};

const useCycleField = () => {
  const { form, submission } = useScheduleForm();
  const { field } = useController({
    control: form.control,
    name: 'cycleHours',
  });
  return { form, submission, field, isDirty: form.formState.isDirty };
};

test('a sync keeps an unsaved value, and replaces it once it is saved', async () => {
  const store = await startSignedInStore();
  const { result } = renderHook(useCycleField, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const getFormState = () => {
    const { form, field, isDirty } = result.current;
    return [field.value, form.getValues('graceHours'), isDirty];
  };
  const syncSettings = changes => {
    act(() => store.dispatch(setSettings({ ...DEFAULT_SETTINGS, ...changes })));
    return getFormState();
  };

  await act(async () => result.current.field.onChange(48));
  expect(syncSettings({ graceHours: 6 })).toEqual([48, 6, true]);
  expect(syncSettings({ graceHours: 1 })).toEqual([48, 1, true]);

  await act(() => result.current.submission.run());
  expect(getFormState()).toEqual([48, 1, false]);
  expect(syncSettings({ cycleHours: 12, graceHours: 1 })).toEqual([
    12,
    1,
    false,
  ]);
});
