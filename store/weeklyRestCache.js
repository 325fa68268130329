/** Keeps the WeeklyRestRecord table equal to the engine's result. The rules never read it back. */
export function subscribeWeeklyRestCache(store, { database }) {
  let cachedJson = null;
  store.subscribe(({ evaluation }, previous) => {
    if (!evaluation || evaluation === previous.evaluation) return;
    const json = JSON.stringify(evaluation.weeklyRests);
    if (json === cachedJson) return;
    cachedJson = json;
    database
      .replaceTables({ weeklyRests: evaluation.weeklyRests })
      .catch((error) => console.warn('The WeeklyRestRecord rows could not be written', error));
  });
}
