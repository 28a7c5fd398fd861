import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';

/** `variant` is primary, danger, outline or dangerOutline. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  isBusy,
  style,
  ...props
}) => (
  <Pressable
    role="button"
    aria-busy={isBusy}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.button,
      styles[variant],
      pressed && pressedStyle,
      style,
    ]}
    {...props}
  >
    {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
    <AppText
      variant="label"
      color={variant === 'dangerOutline' ? 'error' : 'text'}
      isCentered
      style={styles.label}
    >
      {label}
    </AppText>
  </Pressable>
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
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  outline: { borderColor: colors.controlBorder },
  dangerOutline: { borderColor: colors.controlBorder },
});

export default Button;
