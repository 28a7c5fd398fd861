import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';

/** Two buttons of equal width, which stack when a label needs more than half. */
const ButtonPair = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, button => (
      <View style={styles.cell}>{button}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    columnGap: '2%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
  },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '48.9%' },
});

export default ButtonPair;
