import {
  DEFAULT_ALERT_LEAD_MINUTES,
  REFERENCE_PERIOD_WEEK_COUNTS,
  RULE_SETS,
} from '../constants/profile';
import { MONDAY } from '../constants/time';
import { getLocalDate } from '../utils/timeZone';
import { getStatutoryPeriod } from './workingTime/referencePeriod';

/** Returns the profile of a driver who accepts the disclaimer at `now` and changes no setting. */
export function createDefaultProfile({ id, timeZone, now }) {
  return {
    id,
    ruleSet: RULE_SETS.EU,
    ruleSetChangedAt: null,
    vanMode: false,
    timeZone,
    weekStartDay: MONDAY,
    refPeriodStart: getStatutoryPeriod(getLocalDate(now, timeZone)).startDate,
    refPeriodWeeks: REFERENCE_PERIOD_WEEK_COUNTS[0],
    hasNightWorkAgreement: false,
    alertLeadMinutes: DEFAULT_ALERT_LEAD_MINUTES,
    driverName: '',
    disclaimerAcceptedAt: now,
  };
}
