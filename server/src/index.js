import { createApnsPushGateway } from './adapters/apnsPushGateway.js';
import { createHttpSmsSender } from './adapters/httpSmsSender.js';
import { initializeBlockList } from './application/contacts/blockList.js';
import { runCommand } from './commands/runCommand.js';
import { readConfig } from './config/index.js';
import { assertMigrated } from './db/migrator.js';
import { createLogger } from './logger.js';
import { buildMetricsApp } from './metrics.js';
import { createServer } from './server.js';

// The listeners stay: npm forwards a signal that the process group also got, and
// with no listener that second copy would kill the process in mid-send.
const waitForStopSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

runCommand(async () => {
  const config = readConfig(process.env);
  const pushGateway = config.apns && createApnsPushGateway(config.apns);
  const { app, scheduler, context, close } = await createServer({
    config,
    clock: { now: Date.now },
    smsSender: createHttpSmsSender(config.smsGateway),
    pushGateway,
    logger: createLogger(config),
  });
  await assertMigrated(context.db);
  await initializeBlockList(context);

  const metricsApp = config.metricsPort
    ? buildMetricsApp(context.metrics)
    : null;
  await metricsApp?.listen({
    host: config.metricsHost,
    port: config.metricsPort,
  });
  await app.listen({ host: config.host, port: config.port });
  scheduler.start();

  await waitForStopSignal();
  app.log.info('Finishing the requests and sends in flight');
  await metricsApp?.close();
  await close();
  await pushGateway?.close();
});
