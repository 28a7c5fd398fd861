import { createDatabase } from './database.js';
import { createWatchingBundleHandler } from './server/bundler.js';
import { startDevServer } from './server/devServer.js';

const DATABASE_NAME = 'stillwell_dev';

const exitWithMessage = (...lines) => {
  console.error(lines.join('\n'));
  process.exit(1);
};

const startPreview = async () => {
  const databaseUrl = await createDatabase(DATABASE_NAME).catch(error =>
    exitWithMessage(
      `Cannot use the MySQL server: ${(error.cause ?? error).message || error.code}`,
      'Start it, or set DATABASE_URL to its address and a login that may create databases:',
      '  DATABASE_URL=mysql://user:password@127.0.0.1:3306 npm run dev',
    ),
  );
  const { url } = await startDevServer({
    databaseUrl,
    port: process.env.PORT,
    sendBundle: await createWatchingBundleHandler(),
  }).catch(error =>
    error.code === 'EADDRINUSE'
      ? exitWithMessage(
          `Port ${error.port} is in use. Set PORT to a free one:`,
          `  PORT=${error.port + 1} npm run dev`,
        )
      : exitWithMessage(error.message),
  );
  console.log('Building the preview. The first build takes up to a minute.');
  await (
    await fetch(`${url}/dev/preview/index.bundle?platform=web`)
  ).arrayBuffer();
  console.log(`Stillwell is running at ${url}`);
};

// Exiting runs the exit hooks that stop Metro's worker processes.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(0));
}
startPreview();
