import { WEEK_MS } from '../constants/time';
import { describeLog, getDayInterval } from '../rules/log/describeLog';
import { getHistoryStart } from '../rules/timeline/historyStart';
import { getDayStart, getLocalDate } from '../utils/timeZone';

// What a rest counts as can depend on later records until its compensation debt expires.
const LOOKAHEAD_MS = 8 * WEEK_MS;

export function createLogQuerySlice({ get, services }) {
  return {
    /** Reads the input of `describeLog` for a date range. `now` must not exceed `recordsEnd`. */
    async readLogInput(fromDate, toDate) {
      const { records, now } = get();
      const { timeZone } = records.profile;
      const from = getHistoryStart(records.profile, getDayStart(fromDate, timeZone));
      const recordsEnd = getDayInterval(toDate, timeZone).end + LOOKAHEAD_MS;
      const isInMemory = from >= getHistoryStart(records.profile, now);
      const historyDate = getLocalDate(from, timeZone);
      return {
        ...records,
        entries: isInMemory
          ? records.entries
          : await services.database.readEntries(from, recordsEnd),
        summaries: records.summaries.filter(({ date }) => date >= historyDate),
        fromDate,
        toDate,
        recordsEnd,
      };
    },

    async readLog(fromDate, toDate) {
      return describeLogInput(await get().readLogInput(fromDate, toDate), get().now);
    },
  };
}

/** Describes a result of `readLogInput` as it stands at `now`. */
export function describeLogInput(input, now) {
  return describeLog({ ...input, now: Math.min(now, input.recordsEnd) });
}
