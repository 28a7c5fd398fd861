import { Picker } from '@react-native-picker/picker';
import { parseTextField } from '@stillwell/domain';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import SelectField from '../../src/components/forms/SelectField.js';
import TextField from '../../src/components/forms/TextField.js';
import ToggleRow from '../../src/components/forms/ToggleRow.js';
import { FormatterContext } from '../../src/hooks/ui/useFormatter.js';
import { createFormatter } from '../../src/i18n/formatter.js';
import { doubleTap } from '../../src/theme.js';

jest.useFakeTimers();

const pressElement = element => {
  jest.advanceTimersByTime(doubleTap.intervalMs);
  return userEvent.press(element);
};

describe('SelectField on iOS', () => {
  const createField = props => (
    <SelectField
      label="Cycle"
      options={[12, 24, 48]}
      formatOption={hours => `${hours} hours`}
      value={24}
      {...props}
    />
  );
  const getButton = () => screen.getByRole('button', { name: 'Cycle' });
  const queryWheel = () => screen.UNSAFE_queryByType(Picker);

  test('shows the value, and the wheel only between two presses', async () => {
    expect(Platform.OS).toBe('ios');
    const onChange = jest.fn();
    render(createField({ onChange }));
    expect(getButton()).toHaveAccessibilityValue({ text: '24 hours' });
    expect(queryWheel()).toBeNull();

    await pressElement(getButton());
    expect(getButton()).toBeExpanded();
    fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', {
      nativeEvent: { newValue: '48', newIndex: 2 },
    });
    expect(onChange.mock.calls).toEqual([[48]]);

    await pressElement(getButton());
    expect(queryWheel()).toBeNull();
  });

  test('formats only the value while the wheel is closed', () => {
    const formatOption = jest.fn(String);
    render(createField({ formatOption }));
    expect(formatOption.mock.calls).toEqual([[24]]);
  });

  test('ignores touches while disabled', async () => {
    render(createField());
    await pressElement(getButton());
    screen.rerender(createField({ disabled: true }));
    expect(getButton()).toBeDisabled();
    const container = screen.UNSAFE_getByProps({ pointerEvents: 'none' });
    expect(container.findByType(Picker)).toBe(queryWheel());
  });
});

test('a press on a switch or on its label calls onChange', async () => {
  const onChange = jest.fn();
  render(<ToggleRow role="switch" label="Reminder" isOn onChange={onChange} />);
  fireEvent(
    screen.getByRole('switch', { name: 'Reminder' }),
    'valueChange',
    false,
  );
  await pressElement(
    screen.getByText('Reminder', { includeHiddenElements: true }),
  );
  expect(onChange.mock.calls).toEqual([[false], [false]]);
});

const NameForm = () => {
  const { control } = useForm({
    defaultValues: { name: '' },
    mode: 'onChange',
  });
  return (
    <TextField
      control={control}
      name="name"
      parse={text => parseTextField('name', text)}
      label="Name"
    />
  );
};

test("a field's error follows a change of language", async () => {
  const createForm = locale => (
    <FormatterContext value={createFormatter({ locale })}>
      <NameForm />
    </FormatterContext>
  );
  render(createForm('en'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(31));
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 30 characters or fewer.',
  );

  screen.rerender(createForm('de'));
  expect(screen.getByRole('alert')).toHaveTextContent(/30\sZeichen/);
});

test('text and inputs scale to 200% at most', () => {
  render(<NameForm />);
  expect(screen.getByText('Name')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByLabelText('Name')).toHaveProp('maxFontSizeMultiplier', 2);
});
