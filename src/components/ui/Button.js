import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const getLabelColor = variant =>
  variant === 'dangerOutline' ? 'error' : 'text';

/** `variant` is primary, danger, outline or dangerOutline. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy,
  style,
  ...props
}) => (
  <Touchable
    aria-busy={isBusy}
    style={[
      styles.button,
      styles[variant],
      props.disabled && styles.disabled,
      style,
    ]}
    {...props}
  >
    {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
    {icon && !isBusy && <Icon icon={icon} color={getLabelColor(variant)} />}
    <AppText
      variant="label"
      color={getLabelColor(variant)}
      isCentered
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: spacing.medium,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  outline: { borderColor: colors.controlBorder },
  dangerOutline: { borderColor: colors.controlBorder },
});

export default Button;
