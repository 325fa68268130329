import { sortRecords } from '../../rules/edits/change';
import { findBackupProblem } from './findBackupProblem';
import { BACKUP_SCHEMA_VERSION, backupSchema } from './schema';

const MAX_FILE_MEGABYTES = 50;

export function createUnreadableResult(cause) {
  return { error: { title: 'Backup unreadable, nothing changed', cause } };
}

function parseJson(text) {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function describeProblem({ received, code, validation }) {
  if (received === 'undefined') return 'missing';
  if (code === 'invalid_date') return 'not a time such as 2027-01-13T06:00:00Z';
  return validation === 'date' ? 'not a date such as 2027-01-13' : 'not valid';
}

function describeIssue({ path, ...issue }) {
  const [collection, index] = path;
  const location = typeof index === 'number' ? ` in item ${index + 1} of “${collection}”` : '';
  const field = path.findLast((key) => typeof key === 'string');
  return `“${field}” is ${describeProblem(issue)}${location}.`;
}

/** Returns `{ backup }` with sorted collections, or `{ error: { title, cause } }`. */
export function parseBackup(text, now) {
  const json = parseJson(text);
  if (json === undefined) {
    return createUnreadableResult('The file is damaged or is not a JSON file.');
  }
  if (json?.schemaVersion === undefined) {
    return createUnreadableResult('This is not a Hourhaul backup.');
  }
  if (json.schemaVersion > BACKUP_SCHEMA_VERSION) {
    const cause = 'Update Hourhaul on this phone, then restore again. Nothing changed.';
    return { error: { title: 'Backup is from a newer version', cause } };
  }

  const { data, error } = backupSchema.safeParse(json);
  if (error) return createUnreadableResult(describeIssue(error.issues[0]));

  const backup = sortRecords(data);
  const problem = findBackupProblem(backup, now);
  return problem ? createUnreadableResult(problem) : { backup };
}

/** Parses a picked `{ size, readText }` file, unless it is too large to be a backup. */
export async function readBackupFile(file, now) {
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    return createUnreadableResult(`The file is larger than ${MAX_FILE_MEGABYTES} MB.`);
  }
  return parseBackup(await file.readText(), now);
}
