import { serializeBackup } from '../reports/backup/serializeBackup';
import { buildCsv } from '../reports/buildCsv';
import { buildReportHtml } from '../reports/pdf/buildReportHtml';
import { getLocalDate } from '../utils/timeZone';

/** Each action rejects if the file cannot be built or shared. */
export function createExportSlice({ get, services }) {
  const { database, files } = services;

  async function readReport(fromDate, toDate) {
    get().refreshClock();
    const log = await get().readLog(fromDate, toDate);
    return { log, profile: get().records.profile, now: get().now };
  }

  return {
    async sharePdfReport({ fromDate, toDate }) {
      const html = buildReportHtml(await readReport(fromDate, toDate));
      await files.sharePdf(`hourhaul-${fromDate}-to-${toDate}.pdf`, html);
    },

    async shareCsv({ fromDate, toDate }) {
      const csv = buildCsv(await readReport(fromDate, toDate));
      await files.shareText(`hourhaul-${fromDate}-to-${toDate}.csv`, csv);
    },

    async shareBackup(reportProgress) {
      const entries = await database.readAllEntries(reportProgress);
      get().refreshClock();
      const { records, now } = get();
      const fileName = `hourhaul-backup-${getLocalDate(now, records.profile.timeZone)}.json`;
      await files.shareText(fileName, serializeBackup({ ...records, entries, exportedAt: now }));
      await get().setPreference('lastBackupAt', now);
    },
  };
}
