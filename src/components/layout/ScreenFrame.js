import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useScreenExit } from '../../hooks/ui/useScreenExit.js';
import { useCommands } from '../../hooks/useCommands.js';
import { usePhase } from '../../hooks/useStoreState.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { footerStyle, sizes, spacing } from '../../theme.js';
import CheckInShortcut from '../cycle/CheckInShortcut.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import FeedbackOverlay from './FeedbackOverlay.js';

/** The parts of a screen that never scroll: Back at the top and `footer` below. */
const ScreenFrame = ({ footer, onBack, reservedBounds, children }) => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0].key === key,
  );
  const isFocused = useIsFocused();
  const isMainPhase = usePhase() === 'main';
  const goBack = onBack ?? (isFirstScreen ? null : navigation.goBack);
  useScreenExit(useCommands().dismissErrorToast);
  return (
    <View style={styles.frame}>
      {goBack && (
        <View style={styles.header}>
          <Touchable onPress={goBack} style={styles.back}>
            <Icon icon={ChevronLeft} color="link" />
            <AppText variant="label" color="link">
              {formatMessage(COMMON_MESSAGES.back)}
            </AppText>
          </Touchable>
          {isMainPhase && <CheckInShortcut />}
        </View>
      )}
      <FeedbackOverlay isVisible={isFocused} reservedBounds={reservedBounds}>
        {children}
      </FeedbackOverlay>
      {footer && <View style={footerStyle}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: sizes.maxContentWidth,
    width: '100%',
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    // Includes CheckInShortcut, so that its removal moves nothing.
    minHeight: sizes.touchTarget + 2 * spacing.tiny,
    paddingRight: spacing.large,
  },
  back: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.small,
    paddingRight: spacing.huge,
  },
});

export default ScreenFrame;
