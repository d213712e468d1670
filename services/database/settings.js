export const readSetting = async (sql, name) => {
  const row = await sql.first('SELECT json FROM settings WHERE name = ?', name);
  return row ? JSON.parse(row.json) : null;
};

export const writeSetting = (sql, name, value) =>
  sql.run(
    'INSERT OR REPLACE INTO settings (name, json) VALUES (?, ?)',
    name,
    JSON.stringify(value),
  );
