import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { createValidator } from '../../i18n/messages/errors/index.js';
import { colors, controlStyle, spacing, typography } from '../../theme.js';
import Field from './Field.js';

/** The text input `name` of a form; `parse` is the domain function that validates it. */
const TextField = ({ control, name, parse, label, hint, ...inputProps }) => {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: parse && createValidator(parse) },
  });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        keyboardAppearance="dark"
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    ...controlStyle,
    color: colors.text,
    fontSize: typography.body.fontSize,
    padding: spacing.medium,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error, borderWidth: 2 },
});

export default TextField;
