export const createClock = () => ({ now: () => Date.now() });
