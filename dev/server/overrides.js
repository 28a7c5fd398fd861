import { CONSENT_VERSION } from '@stillwell/domain';
import { sql } from 'drizzle-orm';

export const DEFAULT_OVERRIDES = {
  clockOffsetMs: 0,
  consentVersion: CONSENT_VERSION,
};

// Stored in the database, because its rows depend on them after a restart.
export const loadOverrides = async db => {
  await db.execute(
    sql`create table if not exists dev_overrides (id int primary key, document text)`,
  );
  const [[row]] = await db.execute(sql`select document from dev_overrides`);
  return row ? JSON.parse(row.document) : DEFAULT_OVERRIDES;
};

export const saveOverrides = (db, overrides) =>
  db.execute(
    sql`replace into dev_overrides values (1, ${JSON.stringify(overrides)})`,
  );
