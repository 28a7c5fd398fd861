import { useEffect, useState } from 'react';

/** Returns whether `durationMs` has passed since the component mounted. */
export const useHasElapsed = durationMs => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
};
