import { DomainError } from '@stillwell/domain';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { formatError } from '../../i18n/messages/errors/index.js';
import {
  colors,
  controlStyle,
  MAX_TEXT_SCALE,
  spacing,
  typography,
} from '../../theme.js';
import Field from './Field.js';
import FocusTarget from './FocusTarget.js';

/** Turns a domain parser into a form rule that returns true or the error's code. */
const createValidator =
  parse =>
  (...values) => {
    try {
      parse(...values);
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return error.code;
    }
  };

/**
 * The text input `name` of a form; `parse` is the domain function that validates
 * it. It rejects edits during a save, which would not include them.
 */
const TextField = ({ control, name, parse, label, hint, ...inputProps }) => {
  const formatter = useFormatter();
  const inputRef = useRef(null);
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { validate: parse && createValidator(parse) },
  });
  // The form stores the code, so that the text follows a change of language.
  const code = fieldState.error?.message;
  const errorMessage = code && formatError({ code, field: name }, formatter);
  return (
    <FocusTarget ref={field.ref} inputRef={inputRef}>
      <Field label={label} hint={hint} errorMessage={errorMessage}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={field.value}
          // Not `readOnly`: Android runs an error's `focus` before it enables the view.
          onChangeText={formState.isSubmitting ? undefined : field.onChange}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          keyboardAppearance="dark"
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            fieldState.invalid && styles.invalid,
          ]}
          {...inputProps}
        />
      </Field>
    </FocusTarget>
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
