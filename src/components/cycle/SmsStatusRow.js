import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';

import IconRow from '../ui/IconRow.js';

const PENDING_ICON = { icon: Clock, color: 'mutedText' };
const ICONS_BY_STATUS = {
  sent: { icon: Send, color: 'mutedText' },
  delivered: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'error' },
};

/** Puts the icon of an SMS `status` beside `children`. Only delivered has a check mark. */
const SmsStatusRow = ({ status, children }) => (
  <IconRow {...(ICONS_BY_STATUS[status] ?? PENDING_ICON)}>{children}</IconRow>
);

export default SmsStatusRow;
