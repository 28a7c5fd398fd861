import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import {
  colors,
  controlStyle,
  sizes,
  spacing,
  typography,
} from '../../theme.js';
import Field from './Field.js';
import WheelDisclosure from './WheelDisclosure.js';

const OptionPicker = ({
  label,
  options,
  formatOption,
  value,
  onChange,
  disabled,
}) => (
  <Picker
    accessibilityLabel={label}
    selectedValue={String(value)}
    onValueChange={(_, index) => onChange(options[index])}
    enabled={!disabled}
    prompt={label}
    dropdownIconColor={colors.text}
    style={styles.picker}
    itemStyle={styles.wheel}
  >
    {options.map(option => (
      <Picker.Item
        key={option}
        value={String(option)}
        label={formatOption(option)}
      />
    ))}
  </Picker>
);

/** A picker over `options`, each labelled by `formatOption`. */
const SelectField = ({ hint, ...pickerProps }) => {
  const { label, formatOption, value, disabled } = pickerProps;
  const picker = <OptionPicker {...pickerProps} />;
  return (
    <Field label={label} hint={hint}>
      <View style={styles.box}>
        {Platform.OS === 'ios' ? (
          <WheelDisclosure
            label={label}
            valueText={formatOption(value)}
            disabled={disabled}
          >
            {picker}
          </WheelDisclosure>
        ) : (
          picker
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    ...controlStyle,
    overflow: 'hidden',
    paddingHorizontal: spacing.small,
  },
  picker: {
    backgroundColor: colors.background,
    borderWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
    minHeight: sizes.control,
  },
  // iOS draws a wheel in place of a drop-down.
  wheel: {
    color: colors.text,
    fontSize: typography.heading.fontSize,
    height: 132,
  },
});

export default SelectField;
