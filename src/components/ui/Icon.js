import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pause from 'lucide-react-native/icons/pause';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { colors, sizes } from '../../theme.js';

const ICONS_BY_NAME = {
  check: Check,
  clock: Clock,
  message: MessageSquareText,
  pause: Pause,
  person: User,
  rings: ShieldCheck,
  sliders: Settings,
  warning: CircleAlert,
};

/** A decorative `icon`, imported from lucide-react-native/icons/<name>. */
const Icon = ({ icon, name, color = 'text', size = sizes.icon, ...props }) => {
  const LucideIcon = ICONS_BY_NAME[name ?? icon] ?? icon;
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} {...props} />
    </View>
  );
};

export default Icon;
