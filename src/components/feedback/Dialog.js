import { useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatError } from '../../i18n/messages/errors/index.js';
import { colors, sizes, spacing } from '../../theme.js';
import FieldError from '../forms/FieldError.js';
import SubmitButton from '../forms/SubmitButton.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';

/** Asks before running `onConfirm`, and stays open to show its error. */
const Dialog = ({
  title,
  text,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) => {
  const formatter = useFormatter();
  const { logError } = useCommands();
  const [errorMessage, setErrorMessage] = useState(null);
  const confirmation = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      logError(error, 'dialog');
      setErrorMessage(formatError(error, formatter));
    }
  });
  // A request in flight cannot be cancelled.
  const cancel = () => confirmation.isRunning || onClose();
  return (
    <Modal transparent aria-label={title} onRequestClose={cancel}>
      <SafeAreaView style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content}>
          <Card title={title} style={styles.card}>
            {text && <AppText color="secondaryText">{text}</AppText>}
            {children}
            <FieldError message={errorMessage} />
            <SubmitButton
              variant={confirmVariant}
              label={confirmLabel}
              submission={confirmation}
            />
            <Button
              variant="outline"
              label={
                cancelLabel ?? formatter.formatMessage(COMMON_MESSAGES.cancel)
              }
              onPress={cancel}
              disabled={confirmation.isRunning}
            />
          </Card>
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.medium,
  },
  card: { maxWidth: sizes.maxContentWidth, width: '100%' },
});

export default Dialog;
