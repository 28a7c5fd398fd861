import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme.js';
import AppText from './AppText.js';

/** Scrolling content under an optional `title` and `introduction`. */
const Page = ({ title, introduction, scrollRef, children }) => (
  <ScrollView
    ref={scrollRef}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {title && <AppText variant="title">{title}</AppText>}
    {introduction && <AppText color="secondaryText">{introduction}</AppText>}
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.large },
});

export default Page;
