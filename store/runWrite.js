/**
 * Runs a `task` that writes to the database and then updates the state. If it throws, the state is
 * unchanged, the driver is told, and the result is `{ isSaved: false }`.
 */
export async function runWrite({ set, enqueueWrite }, task) {
  try {
    return { isSaved: true, ...(await enqueueWrite(task)) };
  } catch (error) {
    console.warn('The write failed', error);
    set({
      snackbar: { text: 'Not saved. Check your phone’s storage and try again.', isError: true },
    });
    return { isSaved: false };
  }
}
