import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

/** A checkbox or a switch, by `role`, whose whole row is the touch target. */
const ToggleRow = ({ role, label, isOn, onChange, disabled }) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isOn}
    disabled={disabled}
    onPress={() => onChange(!isOn)}
    style={[styles.row, role === 'switch' && styles.reversed]}
  >
    <View style={[styles.control, styles[role], isOn && styles.on]}>
      {isOn && <Icon icon={Check} />}
      {role === 'switch' && <View style={styles.thumb} />}
    </View>
    <AppText style={styles.label}>{label}</AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flex: 1 },
  control: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderWidth: 2,
    flexDirection: 'row',
    height: 34,
    paddingHorizontal: 3,
  },
  checkbox: { borderRadius: spacing.small, width: 34 },
  switch: { borderRadius: sizes.pillRadius, width: 58 },
  on: { backgroundColor: colors.primary, borderColor: colors.link },
  thumb: {
    backgroundColor: colors.text,
    borderRadius: sizes.pillRadius,
    height: 24,
    width: 24,
  },
});

export default ToggleRow;
