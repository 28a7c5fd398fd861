import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUNDLE_PATH = fileURLToPath(
  new URL('../../../.cache/preview/index.js', import.meta.url),
);

export default async function buildBundle() {
  // Imported here, so that the test workers never load Metro.
  const { buildReleaseBundle } = await import('../../../dev/server/bundler.js');
  await mkdir(dirname(BUNDLE_PATH), { recursive: true });
  await buildReleaseBundle(BUNDLE_PATH);
}
