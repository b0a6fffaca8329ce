export const pingDatabase = database => database.query('SELECT 1');
