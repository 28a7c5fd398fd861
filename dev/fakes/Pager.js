import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Like the native pager, keeps every page mounted and shows one. */
export const FakePager = ({ pageIndex, children }) =>
  Children.map(children, (page, index) => (
    <View style={index === pageIndex ? styles.visible : styles.hidden}>
      {page}
    </View>
  ));

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
