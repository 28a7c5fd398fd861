import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/ui/Icon.js';
import Rings from '../../components/ui/Rings.js';
import { sizes, spacing, stateColors } from '../../theme.js';

const { foreground, background } = stateColors.Paused;

const PauseMark = () => (
  <Rings color={foreground} gap={spacing.small} style={styles.rings}>
    <View style={styles.disc}>
      <Icon icon={Pause} color="link" size={2 * sizes.icon} />
    </View>
  </Rings>
);

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
  disc: {
    backgroundColor: background,
    borderRadius: sizes.pillRadius,
    padding: spacing.large,
  },
});

export default PauseMark;
