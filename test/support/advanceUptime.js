import { heartbeats } from '../../server/src/db/schema.js';

/** Like server.advanceTime, as if the heartbeat had been written all the while. */
export const advanceUptime = async (server, durationMs) => {
  await server.db
    .update(heartbeats)
    .set({ lastBeatAt: server.clock.now() + durationMs });
  await server.advanceTime(durationMs);
};
