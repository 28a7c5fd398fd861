import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import AppText from '../ui/AppText.js';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="label" color="error">
      {message}
    </AppText>
  ) : null;
};

export default FieldError;
