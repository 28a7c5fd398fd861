import { readMigrationFiles } from 'drizzle-orm/migrator';

// Drizzle runs a migration only if its journal timestamp is later than the last
// applied one. An edited file would never reach an existing database, and a
// later timestamp would run the file again.
test.each([
  [
    '0000',
    '1.0.0',
    1799369908118,
    'bd37fdf318a7ca2d82688e1bdd2b0563f6bf44d89da7880440ebc21e85d3cdd6',
  ],
  [
    '0001',
    '1.1.0',
    1799380767838,
    '89d233f033ae3e415eb8cc0383e9a240e8e45fce46924c4f2a58505f5d9558f2',
  ],
])(
  'migration %s has the timestamp and SHA-256 hash of release %s',
  (filePrefix, _, expectedTimestamp, expectedHash) => {
    const { folderMillis, hash } = readMigrationFiles({
      migrationsFolder: 'server/src/db/migrations',
    })[Number(filePrefix)];
    expect([folderMillis, hash]).toEqual([expectedTimestamp, expectedHash]);
  },
);
