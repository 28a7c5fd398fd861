import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

const CHECKBOX_SIZE = 32;
const TRACK_COLORS = { false: colors.controlBorder, true: colors.primary };

const CheckboxRow = ({ label, isOn, onChange, disabled }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isOn}
    disabled={disabled}
    onPress={() => onChange(!isOn)}
    style={styles.row}
  >
    <View style={[styles.checkbox, isOn && styles.checked]}>
      {isOn && <Icon icon={Check} strokeWidth={3} />}
    </View>
    <AppText style={styles.fill}>{label}</AppText>
  </Touchable>
);

// The label extends the touch target; a screen reader gets only the Switch.
const SwitchRow = ({ label, isOn, onChange, disabled }) => (
  <View testID="switch-row" style={styles.row}>
    <Touchable
      aria-hidden
      role="none"
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, styles.fill]}
    >
      <AppText variant="label" style={styles.fill}>
        {label}
      </AppText>
    </Touchable>
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.text}
      trackColor={TRACK_COLORS}
      ios_backgroundColor={TRACK_COLORS.false}
      style={styles.switch}
    />
  </View>
);

/** A checkbox or the platform's switch, by `role`, with a label that also toggles it. */
const ToggleRow = ({ role, ...props }) =>
  role === 'switch' ? <SwitchRow {...props} /> : <CheckboxRow {...props} />;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
  },
  fill: { flex: 1 },
  checkbox: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: spacing.small,
    borderWidth: 2,
    height: CHECKBOX_SIZE,
    justifyContent: 'center',
    width: CHECKBOX_SIZE,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.link },
  switch: { alignSelf: 'center' },
});

export default ToggleRow;
