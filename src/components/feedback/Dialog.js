import { useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeError } from '../../i18n/messages/errors/index.js';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import FieldError from '../forms/FieldError.js';
import SubmitButton from '../forms/SubmitButton.js';

/** Asks before running `onConfirm`, and stays open to show its error. */
const Dialog = ({
  title,
  text,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}) => {
  const [errorMessage, setErrorMessage] = useState(null);
  const confirmation = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });
  // A request under way cannot be taken back.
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
              label={cancelLabel}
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
