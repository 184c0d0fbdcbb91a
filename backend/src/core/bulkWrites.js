// Sequelize's bulkCreate builds a model instance per row and has no bulk update by key. These
// send all rows as one JSON parameter. Every row must have the same fields as the first.

function describeRows(model, rows) {
  const attributes = model.getAttributes();
  const fields = Object.keys(rows[0]);
  const definitions = fields.map((field) => `"${field}" ${attributes[field].type.toSql()}`);
  return {
    fields,
    toColumn: (field) => `"${attributes[field].field}"`,
    recordSet: `json_to_recordset($rows) AS input(${definitions.join(', ')})`,
  };
}

function runWithRows(model, sql, rows, transaction) {
  return model.sequelize.query(sql, { bind: { rows: JSON.stringify(rows) }, transaction });
}

/** Inserts `rows`, overwriting the given fields of any row that has the same primary key. */
export async function upsertRows(model, rows, transaction) {
  if (rows.length === 0) return;
  const { fields, toColumn, recordSet } = describeRows(model, rows);
  const columns = fields.map(toColumn);
  const sql = `
    INSERT INTO ${model.tableName} (${columns.join(', ')})
    SELECT * FROM ${recordSet}
    ON CONFLICT (${model.primaryKeyAttributes.map(toColumn).join(', ')})
    DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
  await runWithRows(model, sql, rows, transaction);
}

/** Updates the given fields of existing rows, which are identified by their primary key. */
export async function updateRows(model, rows, transaction) {
  if (rows.length === 0) return;
  const { fields, toColumn, recordSet } = describeRows(model, rows);
  const keyFields = model.primaryKeyAttributes;
  const valueFields = fields.filter((field) => !keyFields.includes(field));
  const toEquation = (field) => `${toColumn(field)} = input."${field}"`;
  const sql = `
    UPDATE ${model.tableName} AS target SET ${valueFields.map(toEquation).join(', ')}
    FROM ${recordSet}
    WHERE ${keyFields.map((field) => `target.${toEquation(field)}`).join(' AND ')}`;
  await runWithRows(model, sql, rows, transaction);
}
