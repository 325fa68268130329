// The database schema. Column names equal the records' field names.

/** The script at index N upgrades `PRAGMA user_version` N. A released script never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    ruleSet TEXT NOT NULL,
    ruleSetChangedAt INTEGER,
    vanMode INTEGER NOT NULL,
    timeZone TEXT NOT NULL,
    weekStartDay INTEGER NOT NULL,
    refPeriodStart TEXT NOT NULL,
    refPeriodWeeks INTEGER NOT NULL,
    hasNightWorkAgreement INTEGER NOT NULL,
    alertLeadMinutes TEXT NOT NULL,
    driverName TEXT NOT NULL,
    disclaimerAcceptedAt INTEGER NOT NULL
  );
  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER CHECK ("end" > start),
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX entriesByStart ON entries (start);
  CREATE INDEX entriesByEnd ON entries ("end");
  CREATE TABLE summaries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    driveMin INTEGER NOT NULL,
    workMin INTEGER NOT NULL,
    availMin INTEGER NOT NULL,
    restEndAt INTEGER,
    isLeave INTEGER NOT NULL,
    hadReducedRest INTEGER NOT NULL,
    driveSinceBreakMin INTEGER,
    breakMin INTEGER
  );
  CREATE TABLE leave (
    date TEXT PRIMARY KEY NOT NULL,
    creditMin INTEGER NOT NULL
  );
  CREATE TABLE weeklyRests (
    id TEXT PRIMARY KEY NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER,
    type TEXT NOT NULL,
    compensationMin INTEGER NOT NULL,
    compensationDeadline INTEGER,
    compensatedMin INTEGER NOT NULL
  );
  CREATE TABLE alerts (
    id TEXT PRIMARY KEY NOT NULL,
    limitKey TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    kind TEXT NOT NULL,
    osNotificationId TEXT NOT NULL
  );
  CREATE TABLE preferences (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
];

const BOOLEAN_CODEC = { encode: Number, decode: Boolean };
const JSON_CODEC = { encode: JSON.stringify, decode: JSON.parse };

/** Each table's primary key, and a codec for each column whose type SQLite lacks. */
export const TABLES = {
  profile: {
    key: 'id',
    codecs: {
      vanMode: BOOLEAN_CODEC,
      hasNightWorkAgreement: BOOLEAN_CODEC,
      alertLeadMinutes: JSON_CODEC,
    },
  },
  entries: { key: 'id', codecs: {} },
  summaries: { key: 'id', codecs: { isLeave: BOOLEAN_CODEC, hadReducedRest: BOOLEAN_CODEC } },
  leave: { key: 'date', codecs: {} },
  weeklyRests: { key: 'id', codecs: {} },
  alerts: { key: 'id', codecs: {} },
  preferences: { key: 'name', codecs: { value: JSON_CODEC } },
};
