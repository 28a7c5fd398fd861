import { reconcileAccounts } from '../../server/src/scheduler/reconciliation.js';
import { writeHeartbeat } from './advanceClock.js';

/**
 * Returns the dev panel's "Server down" switch. While it is on, the scheduler is
 * stopped and every API route returns a reverse proxy's error page.
 */
export const addServerSwitch = ({ app, scheduler, context }) => {
  let isDown = false;
  app.addHook('onRequest', async (request, reply) => {
    if (isDown && !request.routeOptions.config.isDevRoute) {
      return reply.code(502).send('Bad Gateway');
    }
  });
  return {
    isDown: () => isDown,
    stopServer: () => {
      isDown = true;
      return scheduler.stop();
    },
    startServer: async () => {
      if (isDown) {
        // Applies the outage now, because advanceClock would record it with no hold.
        await writeHeartbeat(context);
        while (await reconcileAccounts(context));
        scheduler.start();
        isDown = false;
      }
    },
  };
};
