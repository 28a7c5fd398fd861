import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatError } from '../../i18n/messages/errors/index.js';
import Spinner from '../ui/Spinner.js';
import Warning from './Warning.js';

/** Shows the loading or error state of `query`, and nothing once it succeeded. */
const QueryStatus = ({ query }) => {
  const formatter = useFormatter();
  if (query.error) {
    return (
      <Warning
        text={formatError(query.error, formatter)}
        fixLabel={formatter.formatMessage(COMMON_MESSAGES.tryAgain)}
        onFix={query.refetch}
      />
    );
  }
  return query.data ? null : <Spinner />;
};

export default QueryStatus;
