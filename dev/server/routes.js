import { readFile } from 'node:fs/promises';

import { NO_TOKEN } from '../../server/src/plugins/authentication.js';
import { findNextSmsTime } from './advanceClock.js';
import { createDevCommands } from './commands.js';

const STATIC_FILES = [
  { url: '/', name: 'index.html', type: 'text/html' },
  { url: '/dev/preview/preview.css', name: 'preview.css', type: 'text/css' },
];

/** Registers the routes of the preview's files and of the dev panel. */
export const registerDevRoutes = async (app, dependencies) => {
  const { context, serverSwitch, getOverrides, sendBundle } = dependencies;
  const { db, smsSender, pushGateway } = context;
  const options = {
    schema: { hide: true, security: NO_TOKEN },
    config: { isDevRoute: true },
  };

  // Commands run in sequence, because advance-clock needs a running scheduler.
  let lastCommand;
  for (const [name, runCommand] of Object.entries(
    createDevCommands(dependencies),
  )) {
    app.post(`/dev/${name}`, options, async ({ body }, reply) => {
      lastCommand = Promise.allSettled([lastCommand]).then(() =>
        runCommand(body),
      );
      await lastCommand;
      reply.code(204);
    });
  }

  app.get('/dev/state', options, async () => ({
    nextSmsAt: await findNextSmsTime(db),
    ...getOverrides(),
    isServerDown: serverSwitch.isDown(),
    isGatewayDown: smsSender.getGatewayFailure() !== null,
    smsAttempts: smsSender.listAttempts(),
    failingNumbers: smsSender.listFailingNumbers(),
  }));
  app.post('/dev/drain-pushes', options, async () => pushGateway.drainQueue());

  app.get('/dev/preview/index.:extension', options, sendBundle);
  for (const { url, name, type } of STATIC_FILES) {
    app.get(url, options, (request, reply) => {
      reply.type(`${type}; charset=utf-8`);
      return readFile(new URL(`../preview/${name}`, import.meta.url));
    });
  }
};
