import { BACKUP_SCHEMA_VERSION } from './schema';

const INSTANT_FIELDS = new Set([
  'exportedAt',
  'ruleSetChangedAt',
  'disclaimerAcceptedAt',
  'start',
  'end',
  'createdAt',
  'updatedAt',
  'restEndAt',
]);

function encodeField(field, value) {
  return INSTANT_FIELDS.has(field) && value !== null ? new Date(value).toISOString() : value;
}

export function serializeBackup({ exportedAt, profile, entries, summaries, leave }) {
  const backup = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    profile,
    entries,
    summaries,
    leave,
  };
  return JSON.stringify(backup, encodeField);
}
