import Check from 'lucide-react-native/icons/check';

import RingedIcon from './RingedIcon.js';

const Logo = () => (
  <RingedIcon state="Active" icon={Check} color="success" size={36} />
);

export default Logo;
