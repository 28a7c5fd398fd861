import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: {
    backgroundColor: colors.border,
    height: 1,
    marginVertical: spacing.tiny,
  },
});

export default Divider;
