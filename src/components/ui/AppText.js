import { StyleSheet, Text } from 'react-native';

import { colors, MAX_TEXT_SCALE, typography } from '../../theme.js';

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
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    lineBreakStrategyIOS="hangul-word"
    // The default ignores the catalogs' soft hyphens.
    android_hyphenationFrequency="normal"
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
