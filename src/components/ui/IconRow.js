import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import Icon from './Icon.js';

const IconRow = ({ icon, color, children }) => (
  <View style={styles.row}>
    <Icon icon={icon} color={color} />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  content: { flex: 1, gap: spacing.tiny },
});

export default IconRow;
