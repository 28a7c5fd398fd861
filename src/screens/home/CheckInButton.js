import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import Rings from '../../components/ui/Rings.js';
import Touchable from '../../components/ui/Touchable.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import {
  useConfirmedCycle,
  useIsCheckInConfirmed,
} from '../../hooks/useCycle.js';
import { ACTION_MESSAGES } from '../../i18n/messages/native.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import Ripple from './Ripple.js';
import { useHomeMetrics } from './useHomeMetrics.js';

const CHECK_ICON_SIZE = 52;

// Active's green is reserved for a confirmed check-in.
const getRingColor = (state, isConfirmed) =>
  state === 'Active' && !isConfirmed
    ? colors.link
    : stateColors[state].foreground;

const CheckInButton = ({ onPress }) => {
  const { formatMessage } = useFormatter();
  const { discDiameter, ringGap, displayTextProps } = useHomeMetrics();
  const { state } = useConfirmedCycle();
  const isConfirmed = useIsCheckInConfirmed();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Rings color={getRingColor(state, isConfirmed)} gap={ringGap}>
        <View style={{ width: discDiameter, minHeight: discDiameter }}>
          <Ripple isActive={isConfirmed} />
          <View style={[styles.disc, isConfirmed && styles.confirmedDisc]}>
            {isConfirmed && (
              <Icon
                icon={Check}
                color="success"
                size={CHECK_ICON_SIZE}
                strokeWidth={3}
              />
            )}
            <AppText {...displayTextProps}>
              {formatMessage(ACTION_MESSAGES.checkIn)}
            </AppText>
          </View>
        </View>
      </Rings>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: sizes.pillRadius },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: sizes.pillRadius,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  confirmedDisc: {
    backgroundColor: stateColors.Active.background,
    paddingBottom: spacing.huge + spacing.small,
  },
});

export default CheckInButton;
