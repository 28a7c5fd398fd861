import { Connection, format } from 'mysql2';

/**
 * Lists in order, with values inlined, the SQL that this process sends during
 * `callback()`, except the SET statements of new connections.
 */
export const recordStatements = async callback => {
  const statements = [];
  const spies = ['query', 'execute'].map(methodName => {
    const sendStatement = Connection.prototype[methodName];
    return jest
      .spyOn(Connection.prototype, methodName)
      .mockImplementation(function (options, values, onResult) {
        statements.push(
          format(options.sql ?? options, options.values ?? values),
        );
        return sendStatement.call(this, options, values, onResult);
      });
  });
  try {
    await callback();
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
  return statements.filter(statement => !statement.startsWith('SET '));
};
