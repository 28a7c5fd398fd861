import { StyleSheet } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import Rings from '../../components/ui/Rings.js';
import Touchable from '../../components/ui/Touchable.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { ACTION_MESSAGES } from '../../i18n/messages/native.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import { useHeadlineStyle } from './useHeadlineStyle.js';

const BUTTON_DIAMETER = 212;
const OUTER_DIAMETER = 268;

const CheckInButton = ({ state, onPress }) => (
  <Rings
    color={stateColors[state].foreground}
    gap={spacing.medium}
    style={styles.rings}
  >
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="check" size={44} />
      <AppText
        variant="display"
        isCentered
        style={[useHeadlineStyle(), state === 'Paused' && styles.longLabel]}
      >
        {useFormatter().formatMessage(
          state === 'Paused'
            ? ACTION_MESSAGES.endPauseAndCheckIn
            : ACTION_MESSAGES.checkIn,
        )}
      </AppText>
    </Touchable>
  </Rings>
);

const styles = StyleSheet.create({
  rings: { alignSelf: 'center', width: OUTER_DIAMETER },
  button: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: sizes.pillRadius,
    justifyContent: 'center',
    minHeight: BUTTON_DIAMETER,
    padding: spacing.large,
    paddingBottom: 2 * spacing.large,
  },
  longLabel: { fontSize: 24, lineHeight: 30 },
});

export default CheckInButton;
