import { useEffect, useMemo, useState } from 'react';

import { useActions, useAppState, useNow } from '../context/AppContext';
import { describeLogInput } from '../store/logQuerySlice';

/**
 * Returns the `describeLog` result for a date range, kept current as the records and the clock
 * change. `log` is null until the first read ends and keeps its last value during later reads.
 */
export function useLog(fromDate, toDate) {
  const records = useAppState((state) => state.records);
  const now = useNow();
  const { readLogInput } = useActions();
  const [{ input, hasFailed }, setResult] = useState({ input: null, hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    readLogInput(fromDate, toDate).then(
      (logInput) => isCurrent && setResult({ input: logInput, hasFailed: false }),
      () => isCurrent && setResult({ input: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [readLogInput, fromDate, toDate, records, attemptCount]);

  const log = useMemo(() => input && describeLogInput(input, now), [input, now]);
  return { log, hasFailed, retryRead: () => setAttemptCount(attemptCount + 1) };
}
