import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { cardTones, sizes, spacing } from '../../theme.js';

/** A warning text that overlays the check-in button, positioned by `containerStyle`. */
const ButtonBadge = ({ containerStyle, ...textProps }) => (
  <View style={[styles.badge, containerStyle]}>
    <AppText variant="label" color="warning" isCentered {...textProps} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    ...cardTones.warning,
    alignSelf: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    pointerEvents: 'none',
    position: 'absolute',
  },
});

export default ButtonBadge;
