import { useCycle } from '../../hooks/useCycle.js';
import AppText from '../ui/AppText.js';

/** For a step that would leave alerted contacts without their "all is well". */
const AlertedNotice = () =>
  useCycle().state === 'Alerted' && (
    <AppText color="warning">
      You missed a check-in. Check in first, or anyone we alerted will not hear
      that you are OK.
    </AppText>
  );

export default AlertedNotice;
