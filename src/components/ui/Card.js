import { StyleSheet, View } from 'react-native';

import { cardTones, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Card = ({ icon, title, tone = 'neutral', children }) => (
  <View style={[styles.card, cardTones[tone]]}>
    {title && (
      <View style={styles.header}>
        {icon && <Icon icon={icon} color="link" />}
        <AppText variant="heading">{title}</AppText>
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: sizes.radius,
    borderWidth: 1,
    gap: spacing.medium,
    padding: spacing.large,
  },
  // A title that does not fit beside the icon gets the full width below it.
  header: {
    alignItems: 'center',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tiny,
  },
});

export default Card;
