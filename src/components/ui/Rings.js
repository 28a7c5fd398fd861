import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme.js';

const OUTER_RING_ALPHA = '33';
const INNER_RING_ALPHA = '88';

/** Draws the two rings of the Stillwell mark around `children`. */
const Rings = ({ color, gap, style, children }) => (
  <View
    style={[
      styles.ring,
      { borderColor: color + OUTER_RING_ALPHA, padding: gap },
      style,
    ]}
  >
    <View
      style={[
        styles.ring,
        { borderColor: color + INNER_RING_ALPHA, padding: gap },
      ]}
    >
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  ring: { borderRadius: sizes.pillRadius, borderWidth: 2 },
});

export default Rings;
