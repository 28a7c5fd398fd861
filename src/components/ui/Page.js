import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useOverlayInset } from '../../hooks/ui/useOverlayInset.js';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';

/** Scrolling content under an optional `title` and `introduction`. */
const Page = ({ title, introduction, scrollRef, children }) => {
  const inset = useOverlayInset();
  const [height, setHeight] = useState(0);
  // The inset is added below the viewport, so stretched content keeps its size.
  const insetStyle = inset > 0 && {
    minHeight: height + inset,
    paddingBottom: spacing.large + inset,
  };
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, insetStyle]}
    >
      {title && <AppText variant="title">{title}</AppText>}
      {introduction && <AppText color="secondaryText">{introduction}</AppText>}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.large },
});

export default Page;
