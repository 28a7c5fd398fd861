import { ActivityIndicator } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { colors } from '../../theme.js';

const Spinner = () => (
  <ActivityIndicator
    aria-label={useFormatter().formatMessage(COMMON_MESSAGES.loading)}
    size="large"
    color={colors.link}
  />
);

export default Spinner;
