import { View } from 'react-native';

import ActionLink from '../../components/forms/ActionLink.js';
import AppText from '../../components/ui/AppText.js';
import Spinner from '../../components/ui/Spinner.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatError } from '../../i18n/messages/errors/index.js';

/** Like QueryStatus, without the warning box: several cards fail together while offline. */
const CardQueryStatus = ({ query }) => {
  const formatter = useFormatter();
  if (!query.error) {
    return query.data ? null : <Spinner />;
  }
  return (
    <View>
      <AppText variant="caption" color="secondaryText">
        {formatError(query.error, formatter)}
      </AppText>
      <ActionLink
        role="button"
        label={formatter.formatMessage(COMMON_MESSAGES.tryAgain)}
        action={query.refetch}
      />
    </View>
  );
};

export default CardQueryStatus;
