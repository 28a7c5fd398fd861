import { readFile } from 'node:fs/promises';

import { createDatabase, dropDatabase } from '../../../dev/database.js';
import { startDevServer } from '../../../dev/server/devServer.js';
import { generateDatabaseName } from '../../support/testServer.js';
import { BUNDLE_PATH } from './buildBundle.js';

/** Serves the release bundle from a dev server with its own database and port. */
export const startPreviewServer = async () => {
  const databaseName = generateDatabaseName();
  const bundle = await readFile(BUNDLE_PATH);
  const { url, close } = await startDevServer({
    databaseUrl: await createDatabase(databaseName),
    port: 0,
    sendBundle: (request, reply) =>
      reply.type('text/javascript; charset=utf-8').send(bundle),
  });
  return {
    url,
    close: async () => {
      await close();
      await dropDatabase(databaseName);
    },
  };
};
