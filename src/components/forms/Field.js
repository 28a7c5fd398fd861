import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import FieldError from './FieldError.js';

/** Puts a `label` and `errorMessage` above a control, clear of the keyboard, and a `hint` below. */
const Field = ({ label, hint, errorMessage, children }) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    <FieldError message={errorMessage} />
    {children}
    {hint && (
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: spacing.small } });

export default Field;
