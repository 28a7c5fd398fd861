import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import StatusPill from '../../components/cycle/StatusPill.js';
import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import Touchable from '../../components/ui/Touchable.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { sizes, spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  problemCount: {
    id: 'home.problemCount',
    defaultMessage: '{count, plural, one {# problem} other {# problems}}',
  },
  nobodyReachable: {
    id: 'home.nobodyReachable',
    defaultMessage: 'Nobody can be reached',
  },
});

/** The state, and a link to the warnings that a small screen has no room to show. */
const StatusRow = ({ state, problems }) => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  const message = problems.some(({ code }) => code === 'nobodyReachable')
    ? MESSAGES.nobodyReachable
    : MESSAGES.problemCount;
  return (
    <View style={styles.row}>
      <StatusPill state={state} />
      {state && problems.length > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Protection')}
          style={styles.link}
        >
          <Icon icon={CircleAlert} color="warning" />
          <AppText variant="label" color="warning" style={styles.linkText}>
            {formatMessage(message, { count: problems.length })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    columnGap: spacing.large,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  linkText: { flexShrink: 1 },
});

export default StatusRow;
