import { snakeCase } from 'change-case';
import pg from 'pg';

const toColumnName = field => pg.escapeIdentifier(snakeCase(field));

/** Serialises `rows` for jsonb_populate_recordset, which matches keys to columns. */
const serializeRows = rows =>
  JSON.stringify(
    rows.map(row =>
      Object.fromEntries(
        Object.entries(row).map(([field, value]) => [snakeCase(field), value]),
      ),
    ),
  );

const omitFieldEdits = row => {
  row.fieldEdits = undefined;
  return row;
};

/**
 * The queries that every synced table needs.
 *
 * `select` produces the records that phones receive. It has no WHERE clause,
 * must include `id` and `revision`, and may join `viewer (id, request_time)`.
 * `jsonFields` lists the writable fields that are stored as jsonb.
 */
export const defineTable = ({
  name,
  select = `SELECT ${name}.* FROM ${name}`,
  jsonFields = [],
}) => {
  const listParameters = values =>
    Object.entries(values).map(([field, value]) =>
      jsonFields.includes(field) && value !== null
        ? JSON.stringify(value)
        : value,
    );

  /** Does not check access. `viewer` is `{id, requestTime}`. */
  const loadRecords = async (database, ids, viewer) => {
    const rows = await database.query(
      `WITH viewer AS (SELECT $2::uuid AS id, $3::timestamptz AS request_time)
       ${select} WHERE ${name}.id = ANY ($1) ORDER BY ${name}.id`,
      [ids, viewer.id, viewer.requestTime],
    );
    return rows.map(omitFieldEdits);
  };

  const lockRow = (transaction, id) =>
    transaction.queryOne(
      `SELECT revision, field_edits FROM ${name} WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );

  const insertRow = (transaction, values) => {
    const fields = Object.keys(values);
    return transaction.query(
      `INSERT INTO ${name} (${fields.map(toColumnName)})
       VALUES (${fields.map((_, index) => `$${index + 1}`)})`,
      listParameters(values),
    );
  };

  const updateRow = (transaction, id, values) => {
    const assignments = Object.keys(values).map(
      (field, index) => `${toColumnName(field)} = $${index + 2}`,
    );
    return transaction.query(
      `UPDATE ${name} SET ${assignments} WHERE id = $1`,
      [id, ...listParameters(values)],
    );
  };

  /** One statement for any number of `rows`, which all have the same fields. */
  const insertRows = async (transaction, rows) => {
    if (rows.length > 0) {
      const columns = Object.keys(rows[0]).map(toColumnName);
      await transaction.query(
        `INSERT INTO ${name} (${columns})
         SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, $1)`,
        [serializeRows(rows)],
      );
    }
  };

  /** Like insertRows. Each of `rows` has the `id` of the row to update. */
  const updateRows = async (transaction, rows) => {
    if (rows.length > 0) {
      const assignments = Object.keys(rows[0])
        .filter(field => field !== 'id')
        .map(toColumnName)
        .map(column => `${column} = changed.${column}`);
      await transaction.query(
        `UPDATE ${name} SET ${assignments}
         FROM jsonb_populate_recordset(NULL::${name}, $1) changed WHERE ${name}.id = changed.id`,
        [serializeRows(rows)],
      );
    }
  };

  const deleteRow = (transaction, id) =>
    transaction.query(`DELETE FROM ${name} WHERE id = $1`, [id]);

  /** Recomputes the scopes of the rows where `field` equals `value`, and sends them again. */
  const resyncRows = (transaction, field, value) =>
    transaction.query(
      `UPDATE ${name} SET revision = revision WHERE ${toColumnName(field)} = $1`,
      [value],
    );

  return {
    name,
    loadRecords,
    lockRow,
    insertRow,
    insertRows,
    updateRow,
    updateRows,
    deleteRow,
    resyncRows,
  };
};
