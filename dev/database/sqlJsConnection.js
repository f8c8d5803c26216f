/** Wraps a sql.js Database in the connection interface of the app's database driver. */
export function createSqlJsConnection(sqlJsDatabase) {
  return {
    async execute(sql, parameters = []) {
      const statement = sqlJsDatabase.prepare(sql);
      try {
        statement.bind(parameters);
        const rows = [];
        let columnNames;
        while (statement.step()) {
          // getAsObject() would read the column names again for every row.
          columnNames ??= statement.getColumnNames();
          const values = statement.get();
          const row = {};
          for (let index = 0; index < values.length; index++) {
            row[columnNames[index]] = values[index];
          }
          rows.push(row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async close() {
      sqlJsDatabase.close();
    },
  };
}
