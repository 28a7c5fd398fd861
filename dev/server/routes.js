import { readFile } from 'node:fs/promises';

import { DAY_MS, formatIsoTime } from '@stillwell/domain';

import { blockNumber } from '../../server/src/application/contacts/contactRemovals.js';
import { NO_TOKEN } from '../../server/src/plugins/authentication.js';
import { deleteAllRows } from '../database.js';
import { advanceClock, findNextSmsTime } from './advanceClock.js';
import { DEFAULT_OVERRIDES } from './overrides.js';

const STATIC_FILES = [
  { url: '/', name: 'index.html', type: 'text/html' },
  { url: '/dev/preview/preview.css', name: 'preview.css', type: 'text/css' },
];

const getNextConsentVersion = version =>
  formatIsoTime(Date.parse(version) + DAY_MS).slice(0, 10);

/** The preview's files, and the endpoints behind the dev panel. */
export const registerDevRoutes = async (
  app,
  { context, getOverrides, setOverrides, sendBundle },
) => {
  const { db, smsSender, pushGateway } = context;
  const options = { schema: { hide: true, security: NO_TOKEN } };

  const commands = {
    'advance-clock': ({ durationMs }) =>
      advanceClock(context, durationMs, stepMs =>
        setOverrides({ clockOffsetMs: getOverrides().clockOffsetMs + stepMs }),
      ),
    'set-sms-failure': ({ phoneE164, isFailing }) =>
      smsSender.setFailure(phoneE164, isFailing ? 'rejected' : null),
    'block-number': ({ phoneE164 }) => blockNumber(context, phoneE164),
    'change-consent-version': () =>
      setOverrides({
        consentVersion: getNextConsentVersion(getOverrides().consentVersion),
      }),
    reset: async () => {
      await deleteAllRows(db);
      await setOverrides(DEFAULT_OVERRIDES);
      smsSender.reset();
      pushGateway.reset();
    },
  };
  for (const [name, runCommand] of Object.entries(commands)) {
    app.post(`/dev/${name}`, options, async (request, reply) => {
      await runCommand(request.body);
      reply.code(204);
    });
  }

  app.get('/dev/state', options, async () => ({
    nextSmsAt: await findNextSmsTime(db),
    ...getOverrides(),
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
