import { readConfig } from '../../server/src/config/index.js';
import { createLogger } from '../../server/src/logger.js';
import { createServer } from '../../server/src/server.js';
import { createFakeSmsSender } from '../../test/fakes/SmsSender.js';
import { DEV_ENVIRONMENT } from '../environment.js';
import { createFakeServerPushGateway } from '../fakes/PushGateway/server.js';
import { SET_UP_USER_PHONE } from '../testLogins.js';
import {
  DEFAULT_OVERRIDES,
  loadOverrides,
  saveOverrides,
} from './overrides.js';
import { registerDevRoutes } from './routes.js';
import { seedSetUpUser } from './seed.js';
import { addServerSwitch } from './serverSwitch.js';

/** Starts the real server with fakes for SMS, push and the clock. */
export const startDevServer = async ({ databaseUrl, port, sendBundle }) => {
  const config = readConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    OPERATOR_NAME: 'Example Care Association',
    PORT: port,
    LOG_LEVEL: 'error',
  });
  let overrides = DEFAULT_OVERRIDES;
  const clock = { now: () => Date.now() + overrides.clockOffsetMs };
  const { app, scheduler, context, close } = await createServer({
    config,
    clock,
    smsSender: createFakeSmsSender(clock),
    pushGateway: createFakeServerPushGateway(),
    logger: createLogger(config),
  });

  const setOverrides = changes => {
    overrides = { ...overrides, ...changes };
    config.consentVersion = overrides.consentVersion;
    return saveOverrides(context.db, overrides);
  };
  await setOverrides(await loadOverrides(context.db));

  // Seeded on first use, so that it sends no SMS while another test login is in use.
  app.addHook('preHandler', async ({ url, body, ip }) => {
    if (url === '/auth/verify' && body.phoneE164 === SET_UP_USER_PHONE) {
      await seedSetUpUser(context, ip);
    }
  });
  app.register(registerDevRoutes, {
    context,
    serverSwitch: addServerSwitch({ app, scheduler, context }),
    getOverrides: () => overrides,
    setOverrides,
    sendBundle,
  });

  config.publicUrl = await app.listen({ host: config.host, port: config.port });
  scheduler.start();
  return { url: config.publicUrl, close };
};
