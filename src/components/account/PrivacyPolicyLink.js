import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import ActionLink from '../forms/ActionLink.js';

const MESSAGES = defineMessages({
  label: { id: 'privacyPolicy.link', defaultMessage: 'Privacy policy' },
});

const PrivacyPolicyLink = () => (
  <ActionLink
    label={useFormatter().formatMessage(MESSAGES.label)}
    action={useCommands().openPrivacyPolicy}
  />
);

export default PrivacyPolicyLink;
