import { memo } from 'react';

import { useCommands } from '../../../hooks/useCommands.js';
import { usePromptName } from '../../../hooks/usePrompts.js';
import FirstStepsPrompt from './FirstStepsPrompt.js';
import OtherDevicesPrompt from './OtherDevicesPrompt.js';
import SleepHoursPrompt from './SleepHoursPrompt.js';

const COMPONENTS_BY_NAME = {
  firstSteps: FirstStepsPrompt,
  otherDevices: OtherDevicesPrompt,
  sleepHours: SleepHoursPrompt,
};

/** Shows at most one prompt. */
const Prompt = () => {
  const { dismissPrompt } = useCommands();
  const promptName = usePromptName();
  const Component = COMPONENTS_BY_NAME[promptName];
  return Component && <Component onDismiss={() => dismissPrompt(promptName)} />;
};

export default memo(Prompt);
