import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export const Pager = ({ pageIndex, children }) => {
  const pagerRef = useRef(null);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    pagerRef.current.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      scrollEnabled={false}
      style={styles.pager}
    >
      {Children.map(children, (page, index) => (
        <View aria-hidden={index !== pageIndex} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
};

const styles = StyleSheet.create({ pager: { flex: 1 } });
