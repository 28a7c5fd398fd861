import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, stateColors } from '../../theme.js';
import Icon from './Icon.js';
import Rings from './Rings.js';

const Logo = () => (
  <Rings color={colors.success} gap={spacing.small} style={styles.logo}>
    <View style={styles.center}>
      <Icon icon={Check} color="success" size={36} />
    </View>
  </Rings>
);

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
  center: {
    backgroundColor: stateColors.Active.background,
    borderRadius: sizes.pillRadius,
    padding: spacing.medium,
  },
});

export default Logo;
