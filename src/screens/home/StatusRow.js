import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import StatusPill from '../../components/cycle/StatusPill.js';
import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import Touchable from '../../components/ui/Touchable.js';
import { formatCount } from '../../i18n/messages/times.js';
import { sizes, spacing } from '../../theme.js';

/** The state, and a cue for warnings that a small screen has no room to show. */
const StatusRow = ({ state, problemCount }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <StatusPill state={state} />
      {state && problemCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Protection')}
          style={styles.cue}
        >
          <Icon name="warning" color="warning" />
          <AppText variant="label" color="warning">
            {formatCount(problemCount, 'problem')}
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
  cue: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
});

export default StatusRow;
