import { Mutex } from 'async-mutex';
import SQLite from 'react-native-sqlite-storage';

const LOCATION = 'default';

// Uses the callback API, because in promise mode a failed open never rejects.
// The library reports failures as strings or plain objects, not Error instances.
const callDriver = operation =>
  new Promise((resolve, reject) => {
    operation(resolve, failure =>
      reject(new Error(`SQLite error: ${failure?.message ?? failure}`)),
    );
  });

const openDatabase = async name => {
  const connection = await callDriver((onSuccess, onError) =>
    SQLite.openDatabase({ name, location: LOCATION }, onSuccess, onError),
  );
  const mutex = new Mutex();
  let isClosed = false;

  // The library rejects close() during a transaction, and never settles a
  // statement that is queued after close().
  const runExclusive = operation =>
    mutex.runExclusive(() => {
      if (isClosed) {
        throw new Error(`SQLite database "${name}" is closed`);
      }
      return callDriver(operation);
    });

  return {
    async query(sql, params = []) {
      const result = await runExclusive((onSuccess, onError) =>
        connection.executeSql(sql, params, onSuccess, onError),
      );
      return result.rows.raw();
    },

    executeBatch: statements =>
      runExclusive((onSuccess, onError) =>
        connection.sqlBatch(statements, onSuccess, onError),
      ),

    close: () =>
      runExclusive((onSuccess, onError) => {
        isClosed = true;
        connection.close(onSuccess, onError);
      }),
  };
};

const deleteDatabase = name =>
  callDriver((onSuccess, onError) =>
    SQLite.deleteDatabase({ name, location: LOCATION }, onSuccess, onError),
  );

export const createSqlite = () => ({ openDatabase, deleteDatabase });
