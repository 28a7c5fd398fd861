import { useState } from 'react';
import { View } from 'react-native';

import SelectField from '../../components/forms/SelectField.js';
import ToggleRow from '../../components/forms/ToggleRow.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useSettings, useWidgetTheme } from '../../hooks/useStoreState.js';

const WIDGET_THEME_LABELS = {
  system: 'Match phone',
  light: 'Light',
  dark: 'Dark',
};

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

const OptionsCard = () => {
  const { saveWidgetTheme } = useCommands();
  const widgetTheme = useWidgetTheme();
  return (
    <Card title="Options">
      <SettingSwitch
        name="eveningReminderEnabled"
        label="Evening reminder"
        hint="One extra reminder at 9 PM when your check-in would fall due overnight."
      />
      <SettingSwitch
        name="recoverySmsEnabled"
        label="“All is well” text"
        hint="After an alert, your next check-in tells your contacts that you are OK."
      />
      <SelectField
        label="Widget theme"
        options={Object.keys(WIDGET_THEME_LABELS)}
        formatOption={theme => WIDGET_THEME_LABELS[theme]}
        value={widgetTheme}
        onChange={saveWidgetTheme}
      />
    </Card>
  );
};

export default OptionsCard;
