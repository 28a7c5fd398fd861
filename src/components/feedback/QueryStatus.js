import { describeError } from '../../i18n/messages/errors/index.js';
import Warning from './Warning.js';
import Spinner from '../ui/Spinner.js';

/** Shows the loading or error state of `query`, and nothing once it succeeded. */
const QueryStatus = ({ query }) => {
  if (query.error) {
    return (
      <Warning
        text={describeError(query.error)}
        fixLabel="Try again"
        onFix={query.refetch}
      />
    );
  }
  return query.data ? null : <Spinner />;
};

export default QueryStatus;
