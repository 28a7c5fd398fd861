// A server process whose clock starts at the time in the first argument and
// moves only to the times that its parent process sends.
import { createHttpSmsSender } from '../../server/src/adapters/httpSmsSender.js';
import { runCommand } from '../../server/src/commands/runCommand.js';
import { readConfig } from '../../server/src/config/index.js';
import { createLogger } from '../../server/src/logger.js';
import { createServer } from '../../server/src/server.js';

let time = Number(process.argv[2]);
process.on('message', newTime => {
  time = newTime;
  process.send(time);
});

runCommand(async () => {
  const config = readConfig(process.env);
  const { app, scheduler } = await createServer({
    config,
    clock: { now: () => time },
    smsSender: createHttpSmsSender(config.smsGateway),
    logger: createLogger(config),
  });
  await app.listen({ host: config.host, port: config.port });
  scheduler.start();
});
