import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { listGeneratedFiles } from './files.js';

const untranslatedIds = new Set();
const files = listGeneratedFiles(error =>
  untranslatedIds.add(error.descriptor.id),
);

for (const { path, content } of files) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
if (untranslatedIds.size > 0) {
  console.warn(
    `Missing or invalid in a catalog: ${[...untranslatedIds].join(', ')}`,
  );
}
