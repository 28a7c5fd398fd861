import { StyleSheet, View } from 'react-native';

import { cardTones, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';

const Card = ({ title, tone = 'neutral', style, children }) => (
  <View style={[styles.card, cardTones[tone], style]}>
    {title && <AppText variant="heading">{title}</AppText>}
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
});

export default Card;
