import { DEFAULT_SETTINGS } from '@stillwell/domain';
import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';

import { useSettings } from '../../src/hooks/useStoreState.js';
import { useScheduleForm } from '../../src/screens/settings/useScheduleForm.js';

const mockCommands = {
  dismissRetryToast: jest.fn(),
  saveSettings: jest.fn(),
  showToast: jest.fn(),
};

jest.mock('../../src/hooks/useCommands.js', () => ({
  useCommands: () => mockCommands,
}));
jest.mock('../../src/hooks/useStoreState.js', () => ({
  useSettings: jest.fn(),
}));

const useCycleField = () => {
  const { form, submission } = useScheduleForm();
  const { field } = useController({
    control: form.control,
    name: 'cycleHours',
  });
  return { form, submission, field, isDirty: form.formState.isDirty };
};

test('a sync keeps an unsaved value, and replaces it once it is saved', async () => {
  useSettings.mockReturnValue(DEFAULT_SETTINGS);
  const { result, rerender } = renderHook(useCycleField);
  const syncSettings = changes => {
    useSettings.mockReturnValue({ ...DEFAULT_SETTINGS, ...changes });
    rerender();
    const { form, field, isDirty } = result.current;
    return [field.value, form.getValues('graceHours'), isDirty];
  };

  await act(async () => result.current.field.onChange(48));
  expect(syncSettings({ graceHours: 6 })).toEqual([48, 6, true]);
  expect(syncSettings({ graceHours: 1 })).toEqual([48, 1, true]);

  await act(() => result.current.submission.run());
  expect(syncSettings(mockCommands.saveSettings.mock.lastCall[0])).toEqual([
    48,
    1,
    false,
  ]);
  expect(syncSettings({ cycleHours: 12, graceHours: 1 })).toEqual([
    12,
    1,
    false,
  ]);
});
