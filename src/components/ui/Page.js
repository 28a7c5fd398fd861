import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useOverlayInset } from '../../hooks/ui/useOverlayInset.js';
import { PageViewportContext } from '../../hooks/ui/usePageViewport.js';
import { sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';

// Above 16, Android can drop the last scroll event, which leaves a stale offset.
const SCROLL_THROTTLE_MS = 16;
// More of a multiline input would displace the error above it.
const MAX_REVEALED_CONTROL_HEIGHT = 2 * sizes.control;

/** Scrolling content under an optional `title` and `introduction`. */
const Page = ({ title, introduction, scrollRef, children }) => {
  const inset = useOverlayInset();
  const [height, setHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle(scrollRef, () => scrollViewRef.current, []);
  // The range of the content that is in view and clear of the overlay.
  const getVisibleBounds = () => ({
    top: scrollOffsetRef.current,
    bottom: scrollOffsetRef.current + height - inset,
  });
  const scrollTo = options => scrollViewRef.current?.scrollTo(options);
  const measureBounds = view =>
    new Promise(resolve =>
      view.measureLayout(
        scrollViewRef.current.getInnerViewRef(),
        (left, top, viewWidth, viewHeight) =>
          resolve({ top, bottom: top + viewHeight }),
      ),
    );
  // Aligns `view` to the top, which an opening keyboard does not cover, or
  // scrolls further if its descendant `control` would stay out of view.
  const scrollIntoView = async (view, control = view) => {
    const [viewBounds, controlBounds] = await Promise.all(
      [view, control].map(measureBounds),
    );
    const { top, bottom } = getVisibleBounds();
    if (viewBounds.top < top || viewBounds.bottom > bottom) {
      const controlBottom = Math.min(
        controlBounds.bottom,
        controlBounds.top + MAX_REVEALED_CONTROL_HEIGHT,
      );
      const y = Math.max(
        viewBounds.top - spacing.large,
        controlBottom + spacing.tiny - (bottom - top),
      );
      scrollTo({ y, animated: false });
    }
  };
  const storeScrollOffset = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };
  // The inset is added below the viewport, so stretched content keeps its size.
  const insetStyle = inset > 0 && {
    minHeight: height + inset,
    paddingBottom: spacing.large + inset,
  };
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={storeScrollOffset}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      contentContainerStyle={[styles.content, insetStyle]}
    >
      {title && <AppText variant="title">{title}</AppText>}
      {introduction && <AppText color="secondaryText">{introduction}</AppText>}
      <PageViewportContext
        value={{ getVisibleBounds, scrollTo, scrollIntoView }}
      >
        {children}
      </PageViewportContext>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.large },
});

export default Page;
