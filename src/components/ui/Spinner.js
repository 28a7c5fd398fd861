import { ActivityIndicator } from 'react-native';

import { colors } from '../../theme.js';

const Spinner = () => (
  <ActivityIndicator aria-label="Loading" size="large" color={colors.link} />
);

export default Spinner;
