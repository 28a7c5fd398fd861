import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { executeStatements } from '../../dev/database.js';
import { generateCertificate } from '../support/certificate.js';
import { runProcess } from '../support/childProcess.js';
import { startDatabaseServer } from '../support/databaseServer.js';
import { setUpCluster } from '../support/setUpCluster.js';
import { createTestClient } from '../support/testClient.js';

const cluster = setUpCluster();
let directory;
let databaseServer;
let databaseUrl;

const getPemPath = name => join(directory, `${name}.pem`);

const writeCertificate = async host => {
  const { key, cert } = await generateCertificate(host);
  await writeFile(getPemPath('key'), key);
  await writeFile(getPemPath('cert'), cert);
};

const buildVariables = (host, query, trust) => ({
  DATABASE_URL: `${databaseUrl.replace('127.0.0.1', host)}?${query}`,
  NODE_EXTRA_CA_CERTS: trust === 'trusted' ? getPemPath('cert') : '',
});

const runMigrations = (...parameters) =>
  runProcess(
    [process.execPath, 'server/src/migrate.js'],
    buildVariables(...parameters),
  );

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'stillwell-tls-'));
  await writeCertificate('localhost');
  databaseServer = await startDatabaseServer([
    `--ssl-key=${getPemPath('key')}`,
    `--ssl-cert=${getPemPath('cert')}`,
  ]);
  databaseUrl = await databaseServer.createDatabase('stillwell');
  await executeStatements(databaseServer.url, [
    "ALTER USER stillwell@'127.0.0.1' REQUIRE SSL",
  ]);
});

afterAll(async () => {
  await databaseServer.close();
  await rm(directory, { recursive: true });
});

test.each([
  ['127.0.0.1', 'ssl-mode=REQUIRED', 'untrusted'],
  ['127.0.0.1', 'ssl-mode=VERIFY_CA', 'trusted'],
  ['localhost', 'ssl={"verifyIdentity":true}', 'trusted'],
])('%s?%s uses TLS with a certificate that is %s', async (...parameters) => {
  expect(await runMigrations(...parameters)).toEqual({
    code: 0,
    output: 'The database schema is up to date.\n',
  });
});

test("the server's pools use TLS", async () => {
  const instance = await cluster.startInstance(
    buildVariables('localhost', 'ssl-mode=VERIFY_IDENTITY', 'trusted'),
  );
  expect((await createTestClient(instance).get('/health')).status).toBe(200);
});

test.each([
  ['127.0.0.1', 'ssl-mode=DISABLED', 'ER_ACCESS_DENIED_ERROR'],
  ['127.0.0.1', 'ssl-mode=VERIFY_CA', 'self-signed certificate'],
  ['127.0.0.1', 'ssl={"verifyIdentity":true}', 'not an IP address'],
])('%s?%s fails with "%s"', async (host, query, expectedCause) => {
  expect(await runMigrations(host, query, 'untrusted')).toEqual({
    code: 1,
    output: expect.stringContaining(expectedCause),
  });
});

test("VERIFY_IDENTITY rejects another host's certificate", async () => {
  await writeCertificate('database.invalid');
  await databaseServer.restart('SIGTERM');
  expect(
    await runMigrations('localhost', 'ssl-mode=VERIFY_IDENTITY', 'trusted'),
  ).toEqual({
    code: 1,
    output: expect.stringContaining("does not match certificate's altnames"),
  });
});
