import { defineMessages } from '@formatjs/intl';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText.js';
import { useFormatter } from '../../../hooks/ui/useFormatter.js';
import { spacing } from '../../../theme.js';

const MESSAGES = defineMessages({
  introduction: {
    id: 'widgetInstructions.introduction',
    defaultMessage:
      "The widget lets you check in from your phone's home screen.",
  },
  startEditing: {
    id: 'widgetInstructions.startEditing',
    defaultMessage: 'Touch and hold an empty spot on the home screen.',
  },
  openIosList: {
    id: 'widgetInstructions.openIosList',
    defaultMessage: 'At the top, tap “Edit” and “Add Widget”, or tap “+”.',
    description: "Use iOS's own names for these buttons.",
  },
  addIosWidget: {
    id: 'widgetInstructions.addIosWidget',
    defaultMessage: 'Choose Stillwell, then tap “Add Widget”.',
  },
  openAndroidList: {
    id: 'widgetInstructions.openAndroidList',
    defaultMessage: 'Tap “Widgets”, then choose Stillwell.',
    description: "Use Android's own name for this button.",
  },
  addAndroidWidget: {
    id: 'widgetInstructions.addAndroidWidget',
    defaultMessage: 'Touch and hold the widget, then slide it into place.',
  },
});

const listStepMessages = () => [
  MESSAGES.startEditing,
  ...(Platform.OS === 'ios'
    ? [MESSAGES.openIosList, MESSAGES.addIosWidget]
    : [MESSAGES.openAndroidList, MESSAGES.addAndroidWidget]),
];

const WidgetInstructions = () => {
  const { formatMessage } = useFormatter();
  return (
    <>
      <AppText color="secondaryText">
        {formatMessage(MESSAGES.introduction)}
      </AppText>
      <View role="list" style={styles.list}>
        {listStepMessages().map((message, index) => (
          <View key={message.id} role="listitem" accessible style={styles.step}>
            <AppText color="link" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{formatMessage(message)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  step: { flexDirection: 'row', gap: spacing.medium },
  number: { fontVariant: ['tabular-nums'], fontWeight: '700' },
  text: { flex: 1 },
});

export default WidgetInstructions;
