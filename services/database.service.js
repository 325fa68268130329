import { createSerialQueue } from '../utils/serialQueue';
import { MIGRATIONS } from './schema.service';
import { replaceRecords, selectRecords, updateRecords, upsertRecords } from './table.service';

const PAGE_ROW_COUNT = 2000;

// Selects the entries in an interval and the neighbour on each side. The recursive part follows
// adjacent entries of one mode backwards, so that the first segment is whole.
const SELECT_ENTRIES_SQL = `
  WITH RECURSIVE firstSegment (mode, start) AS (
    SELECT * FROM (SELECT mode, start FROM entries WHERE start < $from ORDER BY start DESC LIMIT 1)
    UNION ALL
    SELECT entries.mode, entries.start FROM firstSegment
    JOIN entries ON entries."end" = firstSegment.start AND entries.mode = firstSegment.mode
  )
  SELECT * FROM entries
  WHERE start BETWEEN COALESCE((SELECT MIN(start) FROM firstSegment), $from)
    AND COALESCE((SELECT MIN(start) FROM entries WHERE start > $to), $to)
  ORDER BY start`;

async function migrateSchema(connection) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${version} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * Creates the app's database. `openConnection` resolves to an expo-sqlite database.
 *
 * Overlapping expo-sqlite transactions corrupt each other, so every call passes through one queue.
 */
export function createDatabase(openConnection) {
  const enqueueTask = createSerialQueue();
  let connection = null;
  const runTransaction = (task) => enqueueTask(() => connection.withTransactionAsync(task));

  async function selectFirstEntryStart() {
    const [{ firstEntryStart }] = await connection.getAllAsync(
      'SELECT MIN(start) AS firstEntryStart FROM entries',
    );
    return firstEntryStart;
  }

  async function countEntries() {
    const [{ entryCount }] = await connection.getAllAsync(
      'SELECT COUNT(*) AS entryCount FROM entries',
    );
    return entryCount;
  }

  return {
    open: () =>
      enqueueTask(async () => {
        connection ??= await openConnection();
        await migrateSchema(connection);
      }),

    /** Reads everything except the entries, which callers read by interval. */
    readBaseRecords: () =>
      enqueueTask(async () => {
        const preferences = await selectRecords(connection, 'preferences');
        return {
          profile: (await selectRecords(connection, 'profile'))[0] ?? null,
          summaries: await selectRecords(connection, 'summaries', 'date'),
          leave: await selectRecords(connection, 'leave'),
          preferences: Object.fromEntries(preferences.map(({ name, value }) => [name, value])),
          firstEntryStart: await selectFirstEntryStart(),
        };
      }),

    readEntries: (from, to = Number.MAX_SAFE_INTEGER) =>
      enqueueTask(() => connection.getAllAsync(SELECT_ENTRIES_SQL, { $from: from, $to: to })),

    readAllEntries: (reportProgress) =>
      enqueueTask(async () => {
        const entryCount = await countEntries();
        const entries = [];
        while (entries.length < entryCount) {
          const sql = 'SELECT * FROM entries WHERE start > ? ORDER BY start LIMIT ?';
          const lastStart = entries.at(-1)?.start ?? Number.MIN_SAFE_INTEGER;
          entries.push(...(await connection.getAllAsync(sql, [lastStart, PAGE_ROW_COUNT])));
          reportProgress?.(entries.length / entryCount);
        }
        return entries;
      }),

    countEntries: () => enqueueTask(countEntries),

    /**
     * Writes a `{ removed, added }` change. `firstEntryStart` is the start of the earliest entry
     * before the change, and the result is that value after it.
     */
    async writeChange({ removed, added }, firstEntryStart) {
      const affectsFirstEntry = [...removed.entries, ...added.entries].some(
        ({ start }) => start <= (firstEntryStart ?? Infinity),
      );
      let result = firstEntryStart;
      await runTransaction(async () => {
        for (const table of Object.keys(added)) {
          await updateRecords(connection, table, removed[table], added[table]);
        }
        if (affectsFirstEntry) result = await selectFirstEntryStart();
      });
      return result;
    },

    writePreference: (name, value) =>
      runTransaction(() => upsertRecords(connection, 'preferences', [{ name, value }])),

    /** Replaces whole tables in one transaction. `reportProgress` follows the entries. */
    replaceTables: (recordsByTable, reportProgress) =>
      runTransaction(async () => {
        for (const [table, records] of Object.entries(recordsByTable)) {
          await replaceRecords(
            connection,
            table,
            records,
            table === 'entries' ? reportProgress : null,
          );
        }
      }),
  };
}
