const FLAG_COLUMNS = ['deleted', 'late', 'draft', 'rejected'];

const decodeRow = (row) => {
  for (const column of FLAG_COLUMNS) if (column in row) row[column] = row[column] === 1;
  if (row.snapshot) row.snapshot = JSON.parse(row.snapshot);
  return row;
};

const encodeValue = (value) => {
  if (typeof value === 'boolean') return Number(value);
  return value && typeof value === 'object' ? JSON.stringify(value) : (value ?? null);
};

/** SQL on one connection. Table and column names come from our code or a parsed record only. */
export const createStatements = (connection) => {
  const run = (sql, ...values) => connection.runAsync(sql, values.map(encodeValue));
  const all = async (sql, ...values) =>
    (await connection.getAllAsync(sql, values.map(encodeValue))).map(decodeRow);
  const first = async (sql, ...values) => (await all(sql, ...values))[0] ?? null;

  const find = (table, id) => first(`SELECT * FROM ${table} WHERE id = ?`, id);

  const insert = (table, row) => {
    const columns = Object.keys(row);
    const marks = columns.map(() => '?');
    return run(`INSERT INTO ${table} (${columns}) VALUES (${marks})`, ...Object.values(row));
  };

  const update = (table, id, changes) => {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    return run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, ...Object.values(changes), id);
  };

  return { run, all, first, find, insert, update };
};
