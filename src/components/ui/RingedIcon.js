import { StyleSheet, View } from 'react-native';

import { sizes, spacing, stateColors } from '../../theme.js';
import Icon from './Icon.js';
import Rings from './Rings.js';

/** An Icon on a disc inside Rings, in the colors of the cycle `state`. */
const RingedIcon = ({ state, size, ...iconProps }) => {
  const { foreground, background } = stateColors[state];
  const discStyle = { backgroundColor: background, padding: size / 3 };

  return (
    <Rings color={foreground} gap={spacing.small} style={styles.rings}>
      <View style={[styles.disc, discStyle]}>
        <Icon size={size} {...iconProps} />
      </View>
    </Rings>
  );
};

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
  disc: { borderRadius: sizes.pillRadius },
});

export default RingedIcon;
