const FLAG_COLUMNS = ['deleted', 'isDeleteRequested', 'isDamage', 'draft', 'inReport', 'rejected'];
const JSON_COLUMNS = ['snapshot', 'editedAt', 'deletionCovers', 'sealedCounts', 'marks'];

/** For a condition on a list, which is bound as one value: `id ${AMONG}`. */
export const AMONG = 'IN (SELECT value FROM json_each(?))';

const decodeRow = (row) => {
  for (const column of FLAG_COLUMNS) if (column in row) row[column] = row[column] === 1;
  for (const column of JSON_COLUMNS) if (row[column]) row[column] = JSON.parse(row[column]);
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

  // Many rows go in one statement, since a first sync brings thousands.
  const withRows = (columns, rows, statement) =>
    rows.length > 0 &&
    run(
      statement(columns.map((_, index) => `value ->> ${index}`)),
      rows.map((row) => columns.map((column) => row[column] ?? null)),
    );

  /** Inserts rows. Of one that is already there, only `columnsToUpdate` change. */
  const saveAll = (table, columns, rows, columnsToUpdate = columns) =>
    withRows(
      columns,
      rows,
      (values) =>
        `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET ${columnsToUpdate.map((name) => `${name} = excluded.${name}`)}`,
    );

  const updateAll = (table, columns, rows) =>
    withRows(
      ['id', ...columns],
      rows,
      ([id, ...values]) =>
        `UPDATE ${table} SET (${columns}) = (${values}) FROM json_each(?) WHERE ${table}.id = ${id}`,
    );

  const script = (text) => connection.execAsync(text);

  return { run, all, first, find, insert, update, saveAll, updateAll, script };
};
