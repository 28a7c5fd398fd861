import { min } from 'drizzle-orm';

/** Returns the lowest `column` value among the rows that match `condition`, or Infinity. */
export const findMinimum = async (db, column, condition) => {
  const [{ minimum }] = await db
    .select({ minimum: min(column) })
    .from(column.table)
    .where(condition);
  return minimum ?? Infinity;
};
