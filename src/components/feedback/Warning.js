import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import ActionButton from '../forms/ActionButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

/** A warning card with `title` and `text`, and a button for `onFix` if that is set. */
const Warning = ({ title, text, severity, fixLabel, onFix }) => {
  useAnnouncement(title ? `${title}\n${text}` : text);
  return (
    <Card tone={severity === 'critical' ? 'danger' : 'warning'}>
      <View accessible role="status">
        {title && <AppText variant="label">{title}</AppText>}
        <AppText>{text}</AppText>
      </View>
      {onFix && (
        <ActionButton variant="outline" label={fixLabel} action={onFix} />
      )}
    </Card>
  );
};

export default Warning;
