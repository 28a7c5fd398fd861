import { StyleSheet, View } from 'react-native';

import { cardTones, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** Navigation button with `icon`, `label` and an optional `detail`. */
const Tile = ({ icon, label, detail, onPress, style }) => (
  <Touchable onPress={onPress} style={[styles.tile, style]}>
    <Icon icon={icon} color="link" />
    <View style={styles.text}>
      <AppText variant="label">{label}</AppText>
      {detail && <AppText color="secondaryText">{detail}</AppText>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    ...cardTones.neutral,
    alignItems: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    maxWidth: '100%',
    minHeight: sizes.control,
    padding: spacing.medium,
  },
  text: { flexShrink: 1 },
});

export default Tile;
