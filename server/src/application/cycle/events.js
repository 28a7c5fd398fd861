import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { prepareQuery } from '../../db/client.js';
import { events } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';

const insertEvent = prepareQuery(db =>
  db
    .insert(events)
    .ignore()
    .values(
      Object.fromEntries(
        Object.keys(getTableColumns(events)).map(key => [
          key,
          sql.placeholder(key),
        ]),
      ),
    ),
);

export const saveEvents = prepareUpsert(events);

export const buildEvent = (
  { user, cycle, now },
  { type, source, at = now, id = createId() },
) => ({
  userId: user.id,
  id,
  type,
  source,
  at,
  cycleRevision: cycle.revision,
  createdAt: now,
});

/** Stores an event, and returns false if its `id` and `type` are already stored. */
export const recordEvent = async (tx, account, event) => {
  const [{ affectedRows }] = await insertEvent(tx, buildEvent(account, event));
  return affectedRows > 0;
};

export const findEvent = async (tx, userId, { id, type }) => {
  const [event] = await tx
    .select()
    .from(events)
    .where(
      and(eq(events.userId, userId), eq(events.id, id), eq(events.type, type)),
    );
  return event;
};
