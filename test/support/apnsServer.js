import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';

import { generateCertificate } from './certificate.js';
import { listenOnLoopback } from './ports.js';

/**
 * Starts an HTTP/2 server on loopback in place of APNs. It appends each request
 * to `requests` and handles it with `respond(response)`, which a test may
 * replace. `environment` makes a server process use and trust it.
 */
export const startApnsServer = async () => {
  const { key, cert } = await generateCertificate('127.0.0.1');
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const directory = await mkdtemp(join(tmpdir(), 'stillwell-apns-'));
  const keyPath = join(directory, 'key.p8');
  const certificatePath = join(directory, 'certificate.pem');
  await writeFile(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(certificatePath, cert);

  const server = createSecureServer({ key, cert });
  const sessions = [];
  const apns = {
    certificate: cert,
    publicKey,
    environment: {
      APNS_HOST: '127.0.0.1',
      APNS_PORT: String(await listenOnLoopback(server)),
      APNS_KEY_FILE: keyPath,
      APNS_KEY_ID: 'TESTKEYID1',
      APNS_TEAM_ID: 'TESTTEAMID',
      NODE_EXTRA_CA_CERTS: certificatePath,
    },
    requests: [],
    sessions,
    respond: response => response.end(),
    close: async () => {
      sessions.forEach(session => session.destroy());
      await new Promise(resolve => server.close(resolve));
      await rm(directory, { recursive: true });
    },
  };
  server.on('session', session => sessions.push(session));
  server.on('request', async (request, response) => {
    // A client that exits in mid-request leaves no complete body.
    const body = await readJson(request).catch(() => null);
    apns.requests.push({ headers: { ...request.headers }, body });
    apns.respond(response);
  });
  return apns;
};
