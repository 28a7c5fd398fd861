import { View } from 'react-native';

import { colors, sizes } from '../../theme.js';

/** A decorative `icon`, imported from lucide-react-native/icons/<name>. */
const Icon = ({
  icon: LucideIcon,
  color = 'text',
  size = sizes.icon,
  ...props
}) => (
  <View aria-hidden>
    <LucideIcon color={colors[color]} size={size} {...props} />
  </View>
);

export default Icon;
