const RETRY_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 80;

/** Rejects if a file under `directory` is locked. An aborted stream leaves its file unchanged. */
async function assertFilesUnlocked(directory) {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') await assertFilesUnlocked(handle);
    else await (await handle.createWritable()).abort();
  }
}

/**
 * After a reload, the previous page's SQLite worker can still hold the database files, and
 * expo-sqlite cannot recover from a failed first open in a browser.
 */
export async function waitForStorageRelease() {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      await assertFilesUnlocked(await navigator.storage.getDirectory());
      return;
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }
  throw new Error('The database files are locked. Close any other tab that shows the preview.');
}
