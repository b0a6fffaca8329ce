export const readSetting = async (database, name) => {
  const [row] = await database.query(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : null;
};

export const buildSettingStatement = (name, value) => [
  'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
  [name, JSON.stringify(value)],
];
