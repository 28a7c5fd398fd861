import { heartbeats } from '../../server/src/db/schema.js';

/** Like server.advanceTime, but leaves no heartbeat gap, so `durationMs` is not an outage. */
export const advanceUptime = async (server, durationMs) => {
  await server.db
    .update(heartbeats)
    .set({ lastBeatAt: server.clock.now() + durationMs });
  await server.advanceTime(durationMs);
};
