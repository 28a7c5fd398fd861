import {
  buildAlertText,
  countCharacters,
  normalizeText,
  parseTextField,
  TEXT_LIMITS,
} from '@stillwell/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCycle } from '../../hooks/useCycle.js';
import { useSmsFormatter } from '../../hooks/useLocale.js';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Field from './Field.js';
import TextField from './TextField.js';

/** The form fields `senderName` and `messageBody` around `children`, and a preview of the SMS. */
const MessageFields = ({ control, children }) => {
  const values = useWatch({ control });
  const { cycle, now } = useCycle();
  const smsFormatter = useSmsFormatter();
  const getFieldProps = name => ({
    control,
    name,
    parse: text => parseTextField(name, text),
    hint: `${countCharacters(values[name])} of ${TEXT_LIMITS[name].maxLength} characters`,
  });
  const message = {
    senderName: normalizeText(values.senderName) || 'Your name',
    messageBody: normalizeText(values.messageBody),
  };
  return (
    <>
      <TextField
        label="Your name (the sender)"
        autoCapitalize="words"
        {...getFieldProps('senderName')}
      />
      {children}
      <TextField
        label="Your message"
        multiline
        {...getFieldProps('messageBody')}
      />
      <Field label="What your contacts would read">
        <AppText style={styles.bubble}>
          {buildAlertText(message, cycle.lastCheckInAt ?? now, smsFormatter)}
        </AppText>
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  bubble: {
    backgroundColor: colors.border,
    borderBottomLeftRadius: spacing.tiny,
    borderRadius: 2 * sizes.radius,
    padding: spacing.large,
  },
});

export default MessageFields;
