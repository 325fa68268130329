// Row operations on one table. Table and column names come from code; values are always bound.
import { TABLES } from './schema.service';

// SQLite binds at most 32,766 parameters per statement.
const BATCH_ROW_COUNT = 500;

function splitIntoBatches(records) {
  const length = Math.ceil(records.length / BATCH_ROW_COUNT);
  return Array.from({ length }, (_, index) =>
    records.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}

function formatPlaceholders(values) {
  return `(${values.map(() => '?').join()})`;
}

export async function selectRecords(connection, table, orderColumn = TABLES[table].key) {
  const rows = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY ${orderColumn}`);
  for (const [column, codec] of Object.entries(TABLES[table].codecs)) {
    for (const row of rows) row[column] = codec.decode(row[column]);
  }
  return rows;
}

/** `reportProgress` receives the fraction of `records` inserted after each batch. */
export async function upsertRecords(connection, table, records, reportProgress) {
  const { codecs } = TABLES[table];
  const batches = splitIntoBatches(records);
  for (const [index, batch] of batches.entries()) {
    const columns = Object.keys(batch[0]);
    const columnList = columns.map((column) => `"${column}"`).join();
    const rowList = batch.map(() => formatPlaceholders(columns)).join();
    const values = batch.flatMap((record) =>
      columns.map((column) =>
        codecs[column] ? codecs[column].encode(record[column]) : record[column],
      ),
    );
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columnList}) VALUES ${rowList}`,
      values,
    );
    reportProgress?.((index + 1) / batches.length);
  }
}

/** Deletes the `removed` records that `added` does not replace, then writes `added`. */
export async function updateRecords(connection, table, removed, added) {
  const { key } = TABLES[table];
  const addedKeys = new Set(added.map((record) => record[key]));
  const deletedKeys = removed.map((record) => record[key]).filter((value) => !addedKeys.has(value));
  for (const keys of splitIntoBatches(deletedKeys)) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE ${key} IN ${formatPlaceholders(keys)}`,
      keys,
    );
  }
  await upsertRecords(connection, table, added);
}

export async function replaceRecords(connection, table, records, reportProgress) {
  await connection.runAsync(`DELETE FROM ${table}`);
  await upsertRecords(connection, table, records, reportProgress);
}
