/** Returns every row of every table in the database, keyed by table name. */
export const dumpDatabase = async db => {
  const [tables] = await db.$client.query('SHOW TABLES');
  const dump = {};
  for (const tableName of tables.flatMap(Object.values)) {
    [dump[tableName]] = await db.$client.query('SELECT * FROM ??', [tableName]);
  }
  return dump;
};
