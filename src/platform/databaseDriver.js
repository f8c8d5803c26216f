import SQLite from 'react-native-sqlite-storage';

const DATABASE_NAME = 'nhip-ngay.db';

// The library reports failures as plain objects, as strings or, for close, as undefined.
function toError(failure) {
  return new Error(failure?.message ?? failure ?? 'SQLite operation failed');
}

function createConnection(database) {
  return {
    execute(sql, parameters = []) {
      return new Promise((resolve, reject) => {
        database.executeSql(
          sql,
          parameters,
          resultSet => resolve(resultSet.rows.raw()),
          failure => reject(toError(failure)),
        );
      });
    },

    close() {
      return new Promise((resolve, reject) => {
        database.close(resolve, failure => reject(toError(failure)));
      });
    },
  };
}

export const databaseDriver = {
  // With enablePromise(true), openDatabase resolves before the native open and never rejects.
  open() {
    return new Promise((resolve, reject) => {
      SQLite.openDatabase(
        { name: DATABASE_NAME, location: 'default' },
        database => resolve(createConnection(database)),
        failure => reject(toError(failure)),
      );
    });
  },
};
