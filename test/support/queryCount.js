const QUERY_METHODS = ['query', 'queryOne', 'queryColumn'];

/** Returns the SQL that `database` and its transactions run during `runOperation`. */
export const recordQueries = async (database, runOperation) => {
  const statements = [];
  const wrapQueryMethods = client =>
    Object.fromEntries(
      QUERY_METHODS.map(method => {
        const runQuery = client[method];
        const recordQuery = (text, values) => {
          statements.push(text);
          return runQuery(text, values);
        };
        return [method, recordQuery];
      }),
    );
  const original = { ...database };
  Object.assign(database, wrapQueryMethods(original), {
    runTransaction: (operation, options) =>
      original.runTransaction(
        transaction =>
          operation({ ...transaction, ...wrapQueryMethods(transaction) }),
        options,
      ),
  });
  try {
    await runOperation();
  } finally {
    Object.assign(database, original);
  }
  return statements;
};
