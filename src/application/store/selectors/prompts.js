import { getCycleState } from '@stillwell/domain';

import { selectConfirmedCycle } from './cycle.js';

// In any other state, the user has something more urgent to do.
const PROMPT_STATES = ['Active', 'Paused'];

export const selectCompletedSteps = state => state.prompts.completedSteps;

/** Returns the name of the pending prompt with the highest priority, if any. */
export const selectPromptName = (state, now) => {
  if (
    !PROMPT_STATES.includes(getCycleState(selectConfirmedCycle(state), now))
  ) {
    return undefined;
  }
  const conditions = {
    // Only a request can tell, so the prompt dismisses itself if there are none.
    otherDevices: true,
    // Undefined in settings that an earlier release stored, until the next sync.
    sleepHours: state.account.settings?.sleepHoursConfirmed === false,
    firstSteps: Object.values(selectCompletedSteps(state)).includes(false),
  };
  return Object.keys(conditions).find(
    promptName => state.prompts.pending[promptName] && conditions[promptName],
  );
};
