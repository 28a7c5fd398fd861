import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme.js';

const OUTER_RING_ALPHA = '33';
const INNER_RING_ALPHA = '88';
const RING_WIDTH = 2;

export const getRingsDiameter = (contentDiameter, gap) =>
  contentDiameter + 4 * (gap + RING_WIDTH);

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
  ring: { borderRadius: sizes.pillRadius, borderWidth: RING_WIDTH },
});

export default Rings;
