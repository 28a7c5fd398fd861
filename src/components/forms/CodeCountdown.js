import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCodeRetryAfterMs } from '../../hooks/useSignInCode.js';
import { formatError } from '../../i18n/messages/errors/index.js';
import FieldError from './FieldError.js';

/** Counts down the 429 that trackCodeRateLimit stored for `phoneE164`, if any. */
const CodeCountdown = ({ phoneE164 }) => {
  const formatter = useFormatter();
  const retryAfterMs = useCodeRetryAfterMs(phoneE164);
  return (
    <FieldError
      message={
        retryAfterMs > 0 &&
        formatError({ code: 'rateLimited', retryAfterMs }, formatter)
      }
    />
  );
};

export default CodeCountdown;
