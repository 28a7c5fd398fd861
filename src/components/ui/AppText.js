import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../../theme.js';

const HEADING_LEVELS = { title: 1, heading: 2 };

const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}) => (
  <Text
    role={variant in HEADING_LEVELS ? 'heading' : undefined}
    aria-level={HEADING_LEVELS[variant]}
    style={[
      styles[variant],
      styles.text,
      { color: colors[color] },
      isCentered && styles.centered,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  ...typography,
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

export default AppText;
