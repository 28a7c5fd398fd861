import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Dialog from '../../../components/feedback/Dialog.js';
import Tile from '../../../components/ui/Tile.js';
import { useFormatter } from '../../../hooks/ui/useFormatter.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { useCompletedSteps } from '../../../hooks/usePrompts.js';
import { SETTINGS_MESSAGES } from '../../../i18n/messages/settings.js';
import { TITLE_MESSAGES } from '../../../i18n/messages/titles.js';
import { colors, spacing } from '../../../theme.js';
import PromptCard from './PromptCard.js';
import WidgetInstructions from './WidgetInstructions.js';

const MESSAGES = defineMessages({
  title: { id: 'firstSteps.title', defaultMessage: 'Three things to do next' },
  testSms: { id: 'firstSteps.testSms', defaultMessage: 'Send a test text' },
  send: { id: 'firstSteps.send', defaultMessage: 'Send it to me' },
  testSmsQueued: {
    id: 'firstSteps.testSmsQueued',
    defaultMessage:
      'We are sending your test text. Look for it in your messages.',
  },
  widget: { id: 'firstSteps.widget', defaultMessage: 'Add the widget' },
  widgetAdded: { id: 'firstSteps.widgetAdded', defaultMessage: 'I added it' },
  completed: {
    id: 'firstSteps.completed',
    defaultMessage: 'Done',
    description: 'Under a task that the user has completed.',
  },
});

const STEPS = [
  {
    name: 'tellContacts',
    icon: Users,
    message: TITLE_MESSAGES.tellContacts,
    screen: 'TellContacts',
  },
  { name: 'testSms', icon: Send, message: MESSAGES.testSms },
  { name: 'widget', icon: LayoutGrid, message: MESSAGES.widget },
];

const TestSmsDialog = ({ onClose }) => {
  const { formatMessage } = useFormatter();
  const { sendTestSms, showToast } = useCommands();
  const confirmSend = async () => {
    await sendTestSms();
    showToast(MESSAGES.testSmsQueued);
  };
  return (
    <Dialog
      title={formatMessage(MESSAGES.testSms)}
      text={formatMessage(SETTINGS_MESSAGES.testSmsHint)}
      confirmLabel={formatMessage(MESSAGES.send)}
      confirmVariant="primary"
      onConfirm={confirmSend}
      onClose={onClose}
    />
  );
};

const WidgetDialog = ({ onClose }) => {
  const { formatMessage } = useFormatter();
  const { completeFirstStep } = useCommands();
  return (
    <Dialog
      title={formatMessage(MESSAGES.widget)}
      confirmLabel={formatMessage(MESSAGES.widgetAdded)}
      confirmVariant="primary"
      onConfirm={() => completeFirstStep('widget')}
      onClose={onClose}
    >
      <WidgetInstructions />
    </Dialog>
  );
};

const DIALOGS_BY_STEP_NAME = { testSms: TestSmsDialog, widget: WidgetDialog };

const FirstStepsPrompt = ({ onDismiss }) => {
  const { formatMessage } = useFormatter();
  const { navigate } = useNavigation();
  const completedSteps = useCompletedSteps();
  const [openStepName, setOpenStepName] = useState(null);
  const StepDialog = DIALOGS_BY_STEP_NAME[openStepName];
  return (
    <PromptCard title={formatMessage(MESSAGES.title)} onDismiss={onDismiss}>
      <View style={styles.steps}>
        {STEPS.map(({ name, icon, message, screen }) => (
          <Tile
            key={name}
            icon={completedSteps[name] ? CircleCheck : icon}
            label={formatMessage(message)}
            detail={completedSteps[name] && formatMessage(MESSAGES.completed)}
            onPress={() => (screen ? navigate(screen) : setOpenStepName(name))}
            style={!completedSteps[name] && styles.pendingStep}
          />
        ))}
      </View>
      {StepDialog && <StepDialog onClose={() => setOpenStepName(null)} />}
    </PromptCard>
  );
};

const styles = StyleSheet.create({
  steps: { gap: spacing.small },
  pendingStep: { borderColor: colors.controlBorder },
});

export default FirstStepsPrompt;
