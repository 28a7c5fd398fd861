/** Returns the absolute difference from `time`, so that a clock step back ends a wait. */
export const getElapsedMs = (clock, time) => Math.abs(clock.now() - time);
