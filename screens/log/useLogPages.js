import { useEffect, useState } from 'react';

import { MAX_DATE } from '../../constants/time';
import { useActions, useAppState, useToday } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { listLeaveDays } from '../../rules/workingTime/leaveDays';
import { addDays, getWeekStartDate } from '../../utils/calendarDate';
import { sliceOverlapping } from '../../utils/duration';
import { getLocalDate } from '../../utils/timeZone';

const PAGE_DAY_COUNT = 28;

/** Lists a page's weeks and days, newest first, with each week before its days. */
function listRows({ weeks, days }, firstDate) {
  const rows = weeks.flatMap((week) => {
    const dayRows = sliceOverlapping(days, week)
      .filter((day) => day.date >= firstDate)
      .map((day) => ({ type: 'day', key: day.date, day }));
    return dayRows.length > 0
      ? [...dayRows, { type: 'week', key: `week-${week.startDate}`, week }]
      : [];
  });
  return rows.reverse();
}

function findFirstDate(records) {
  const { firstRecordAt, profile } = records;
  const dates = [
    firstRecordAt && getLocalDate(firstRecordAt, profile.timeZone),
    listLeaveDays(records)[0]?.date,
  ];
  return dates.filter(Boolean).sort()[0] ?? MAX_DATE;
}

/** Reads the log in pages of four fixed weeks. The newest page also follows the clock. */
export function useLogPages() {
  const records = useAppState((state) => state.records);
  const today = useToday();
  const { readLog } = useActions();
  const firstDate = findFirstDate(records);
  const newestFromDate = addDays(
    getWeekStartDate(today, records.profile.weekStartDay),
    7 - PAGE_DAY_COUNT,
  );
  const newest = useLog(newestFromDate, today);

  // A page is stale once the records change or a new week moves the page boundaries.
  const [olderPages, setOlderPages] = useState([]);
  const [olderPageCount, setOlderPageCount] = useState(0);
  const [hasOlderReadFailed, setHasOlderReadFailed] = useState(false);
  const pendingIndex =
    olderPages.length < olderPageCount
      ? olderPages.length
      : olderPages.findLastIndex(
          (page) => page.records !== records || page.newestFromDate !== newestFromDate,
        );

  useEffect(() => {
    if (pendingIndex === -1 || hasOlderReadFailed) return;
    const fromDate = addDays(newestFromDate, -(pendingIndex + 1) * PAGE_DAY_COUNT);
    readLog(fromDate, addDays(fromDate, PAGE_DAY_COUNT - 1)).then(
      (log) =>
        setOlderPages((pages) => [
          ...pages.slice(0, pendingIndex),
          { log, records, newestFromDate },
          ...pages.slice(pendingIndex + 1),
        ]),
      () => setHasOlderReadFailed(true),
    );
  }, [pendingIndex, hasOlderReadFailed, newestFromDate, records, readLog]);

  const logs = newest.log ? [newest.log, ...olderPages.map(({ log }) => log)] : [];
  const hasMore = logs.length === 0 || logs.at(-1).days[0].date > firstDate;
  return {
    isEmpty: firstDate > today,
    rows: logs.flatMap((log) => listRows(log, firstDate)),
    hasMore,
    hasFailed: newest.hasFailed || hasOlderReadFailed,
    readNextPage() {
      if (logs.length > 0 && hasMore) setOlderPageCount(olderPages.length + 1);
    },
    retryRead() {
      newest.retryRead();
      setHasOlderReadFailed(false);
    },
  };
}
