// Backup format version 1. docs/file-formats.md documents it.
import { z } from 'zod/v3';

import { ENTRY_SOURCES, MODES } from '../../constants/modes';
import {
  DEFAULT_LEAVE_CREDIT_MIN,
  MAX_ALERT_LEAD_MIN,
  MAX_DRIVER_NAME_LENGTH,
  REFERENCE_PERIOD_WEEK_COUNTS,
  RULE_SETS,
} from '../../constants/profile';
import { DAY_MS, MAX_DATE, MIN_DATE, MINUTES_PER_DAY } from '../../constants/time';

export const BACKUP_SCHEMA_VERSION = 1;

// The margin covers every zone's offset from UTC.
const MIN_INSTANT = Date.parse(MIN_DATE) - DAY_MS;
const MAX_INSTANT = Date.parse(MAX_DATE) + 2 * DAY_MS;

// `z.string().datetime()` would compile this pattern again for every value.
const DATE_TIME_PATTERN = z.datetimeRegex({ offset: true });

const id = z.string().min(1).max(200);
const date = z
  .string()
  .date()
  .refine((value) => value >= MIN_DATE && value <= MAX_DATE);
const instant = z.string().transform((text, context) => {
  const value = DATE_TIME_PATTERN.test(text) ? Date.parse(text) : NaN;
  if (!(value >= MIN_INSTANT && value <= MAX_INSTANT)) context.addIssue({ code: 'invalid_date' });
  return value;
});
const minutes = z.number().int().min(0).max(MINUTES_PER_DAY);

const profileSchema = z.object({
  id,
  ruleSet: z.nativeEnum(RULE_SETS),
  ruleSetChangedAt: instant.nullable().default(null),
  vanMode: z.boolean(),
  timeZone: z.string(),
  weekStartDay: z.number().int().min(1).max(7),
  refPeriodStart: date,
  refPeriodWeeks: z.number().refine((value) => REFERENCE_PERIOD_WEEK_COUNTS.includes(value)),
  hasNightWorkAgreement: z.boolean().default(false),
  alertLeadMinutes: z.array(z.number().int().min(1).max(MAX_ALERT_LEAD_MIN)).min(1).max(20),
  driverName: z.string().max(MAX_DRIVER_NAME_LENGTH).default(''),
  disclaimerAcceptedAt: instant,
});

const entrySchema = z.object({
  id,
  mode: z.enum(MODES),
  start: instant,
  end: instant.nullable(),
  source: z.nativeEnum(ENTRY_SOURCES),
  createdAt: instant,
  updatedAt: instant,
});

const summarySchema = z.object({
  id,
  date,
  driveMin: minutes,
  workMin: minutes,
  availMin: minutes,
  restEndAt: instant.nullable(),
  isLeave: z.boolean(),
  hadReducedRest: z.boolean().default(false),
  driveSinceBreakMin: minutes.nullable().default(null),
  breakMin: minutes.nullable().default(null),
});

/** Parses a backup's JSON value into records whose instants are epoch milliseconds. */
export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: instant,
  profile: profileSchema,
  entries: z.array(entrySchema),
  summaries: z.array(summarySchema),
  leave: z.array(z.object({ date, creditMin: minutes.default(DEFAULT_LEAVE_CREDIT_MIN) })),
});
