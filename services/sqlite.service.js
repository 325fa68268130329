import { openDatabaseAsync } from 'expo-sqlite';

export async function openSqliteConnection() {
  const connection = await openDatabaseAsync('hourhaul.db');
  // With a write-ahead log, a commit is one append and one sync. The app has a single connection,
  // so it can hold the lock, and the log then needs no shared-memory file.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;');
  return connection;
}
