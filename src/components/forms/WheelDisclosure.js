import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

/**
 * Shows `valueText`, and the iOS picker wheel in `children` only on demand: a
 * scroll that starts on a wheel changes its value. The wheel ignores `enabled`,
 * so its container blocks touches while `disabled`.
 */
const WheelDisclosure = ({ label, valueText, disabled, children }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleWheel = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={isExpanded}
        disabled={disabled}
        onPress={toggleWheel}
        style={styles.row}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="link" />
      </Touchable>
      {isExpanded && (
        <View pointerEvents={disabled ? 'none' : 'auto'}>{children}</View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.control,
    padding: spacing.tiny,
  },
  value: { flex: 1 },
});

export default WheelDisclosure;
