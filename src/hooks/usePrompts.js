import { useSelector } from 'react-redux';

import {
  selectCompletedSteps,
  selectPromptName,
} from '../application/store/selectors/prompts.js';
import { useTimedSelector } from './useNow.js';

export const useCompletedSteps = () => useSelector(selectCompletedSteps);
export const usePromptName = () => useTimedSelector(selectPromptName)[0];
