import { openDatabaseAsync } from 'expo-sqlite';

export function openSqliteConnection() {
  return openDatabaseAsync('hourhaul.db');
}
