import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { twoColumnStyles } from '../../theme.js';

/** Two buttons of equal width, which stack when a label needs more than half. */
const ButtonPair = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, button => (
      <View style={styles.cell}>{button}</View>
    ))}
  </View>
);

const styles = StyleSheet.create(twoColumnStyles);

export default ButtonPair;
