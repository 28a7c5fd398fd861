import { defineMessages } from '@formatjs/intl';
import {
  buildAlertText,
  countCharacters,
  normalizeText,
  parseTextField,
  TEXT_LIMITS,
} from '@stillwell/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useSmsFormatter } from '../../hooks/useLocale.js';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Field from './Field.js';
import TextField from './TextField.js';

const MESSAGES = defineMessages({
  senderName: {
    id: 'messageFields.senderName',
    defaultMessage: 'Your name (the sender)',
  },
  senderNameHint: {
    id: 'messageFields.senderNameHint',
    defaultMessage: 'Use a name that every contact knows you by.',
  },
  senderNamePlaceholder: {
    id: 'messageFields.senderNamePlaceholder',
    defaultMessage: 'Your name',
    description: 'Stands in the SMS preview until a name is typed.',
  },
  messageBody: {
    id: 'messageFields.messageBody',
    defaultMessage: 'Your message',
  },
  messageBodyHint: {
    id: 'messageFields.messageBodyHint',
    defaultMessage: 'It helps to say who has a key to your home.',
  },
  characterCount: {
    id: 'messageFields.characterCount',
    defaultMessage:
      '{maxLength, plural, one {{count} of # character} other {{count} of # characters}}',
  },
  preview: {
    id: 'messageFields.preview',
    defaultMessage: 'What your contacts would read',
  },
});

const CountedTextField = ({ labelMessage, hintMessage, ...fieldProps }) => {
  const { formatMessage } = useFormatter();
  const { control, name } = fieldProps;
  const count = countCharacters(useWatch({ control, name }));
  const { maxLength } = TEXT_LIMITS[name];
  return (
    <View style={styles.countedField}>
      <TextField
        label={formatMessage(labelMessage)}
        hint={formatMessage(hintMessage)}
        parse={text => parseTextField(name, text)}
        {...fieldProps}
      />
      <AppText
        variant="caption"
        color={count > maxLength ? 'error' : 'mutedText'}
      >
        {formatMessage(MESSAGES.characterCount, { count, maxLength })}
      </AppText>
    </View>
  );
};

export const SenderNameField = ({ control }) => (
  <CountedTextField
    control={control}
    name="senderName"
    labelMessage={MESSAGES.senderName}
    hintMessage={MESSAGES.senderNameHint}
    autoCapitalize="words"
  />
);

export const MessageBodyField = ({ control }) => (
  <CountedTextField
    control={control}
    name="messageBody"
    labelMessage={MESSAGES.messageBody}
    hintMessage={MESSAGES.messageBodyHint}
    multiline
  />
);

/** The alert SMS for the form fields `senderName` and `messageBody`. */
export const AlertPreview = ({ control }) => {
  const { formatMessage } = useFormatter();
  const smsFormatter = useSmsFormatter();
  const { cycle, now } = useCycle();
  const { senderName, messageBody } = useWatch({ control });
  const message = {
    senderName:
      normalizeText(senderName) ||
      formatMessage(MESSAGES.senderNamePlaceholder),
    messageBody: normalizeText(messageBody),
  };
  return (
    <Field label={formatMessage(MESSAGES.preview)}>
      <AppText style={styles.bubble}>
        {buildAlertText(message, cycle.lastCheckInAt ?? now, smsFormatter)}
      </AppText>
    </Field>
  );
};

const styles = StyleSheet.create({
  countedField: { gap: spacing.tiny },
  bubble: {
    backgroundColor: colors.border,
    borderBottomLeftRadius: spacing.tiny,
    borderRadius: 2 * sizes.radius,
    padding: spacing.large,
  },
});
