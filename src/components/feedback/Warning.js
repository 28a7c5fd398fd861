import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import ActionButton from '../forms/ActionButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

/** Names a problem, with the one button that fixes it where there is one. */
const Warning = ({ text, fixLabel, onFix }) => {
  useAnnouncement(text);
  return (
    <Card tone="warning">
      <AppText role="status">{text}</AppText>
      {onFix && (
        <ActionButton variant="outline" label={fixLabel} action={onFix} />
      )}
    </Card>
  );
};

export default Warning;
