/** Runs `callback` while the database rejects rows of `tableName` that fail the SQL `condition`. */
export const withConstraint = async (db, tableName, condition, callback) => {
  const alterTable = clause =>
    db.$client.query(`ALTER TABLE ${tableName} ${clause}`);
  await alterTable(`ADD CONSTRAINT injected_fault CHECK (${condition})`);
  try {
    return await callback();
  } finally {
    await alterTable('DROP CONSTRAINT injected_fault');
  }
};
