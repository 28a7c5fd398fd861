import { useState } from 'react';
import { View } from 'react-native';

import ToggleRow from '../../components/forms/ToggleRow.js';
import AppText from '../../components/ui/AppText.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useSettings } from '../../hooks/useStoreState.js';

/** Saves the boolean setting `name` at each change. */
const SettingSwitch = ({ name, label, hint }) => {
  const { saveSettings } = useCommands();
  const savedValue = useSettings()[name];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const submission = useAsyncAction(isOn => {
    setRequestedValue(isOn);
    return saveSettings({ [name]: isOn });
  });
  return (
    <View>
      <ToggleRow
        role="switch"
        label={label}
        isOn={submission.isRunning ? requestedValue : savedValue}
        onChange={submission.run}
        disabled={submission.isRunning}
      />
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    </View>
  );
};

export default SettingSwitch;
