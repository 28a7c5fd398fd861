import { useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { cardTones, colors, footerStyle, sizes, spacing } from '../../theme.js';
import FieldError from '../forms/FieldError.js';
import AppText from '../ui/AppText.js';

/** A card whose `footer` is always in view, below content that scrolls. */
const DialogFrame = ({ title, errorMessage, footer, children }) => {
  const scrollRef = useRef(null);
  const handleContentSizeChange = () =>
    errorMessage
      ? scrollRef.current?.scrollToEnd({ animated: false })
      : scrollRef.current?.flashScrollIndicators();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.card}>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={handleContentSizeChange}
            contentContainerStyle={styles.content}
          >
            <AppText variant="heading">{title}</AppText>
            {children}
            <FieldError message={errorMessage} />
          </ScrollView>
          <View style={footerStyle}>{footer}</View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  safeArea: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: spacing.small,
  },
  card: {
    ...cardTones.neutral,
    borderRadius: sizes.radius,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: sizes.maxDialogWidth,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: spacing.medium, padding: spacing.large },
});

export default DialogFrame;
