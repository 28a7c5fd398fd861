import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 45_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export const waitUntil = async (getValue, timeoutMs = DEFAULT_TIMEOUT_MS) => {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition is still false after ${timeoutMs} ms: ${getValue}`,
  );
};

/** Polls `path` on the server at `url` until the response has `expectedStatus`. */
export const waitForStatus = ({ url }, path, expectedStatus) =>
  waitUntil(
    async () =>
      (await fetch(url + path, { method: 'HEAD' })).status === expectedStatus,
  );
