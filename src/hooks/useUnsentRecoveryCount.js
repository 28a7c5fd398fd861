import { selectUnsentRecoveryCount } from '../application/store/selectors/unsentRecoveries.js';
import { useTimedSelector } from './useNow.js';
import { useResource } from './useResource.js';

/** Polls the events while the count is above 0. */
export const useUnsentRecoveryCount = () => {
  const [unsentCount] = useTimedSelector(selectUnsentRecoveryCount);
  useResource('/events', () => unsentCount > 0);
  return unsentCount;
};
