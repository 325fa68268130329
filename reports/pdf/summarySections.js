import { LIMIT_LABELS } from '../../constants/limitLabels';
import { formatInfringement } from '../../rules/limitText';
import { formatCompensationStatus } from '../../rules/log/itemText';
import { isDomestic } from '../../rules/ruleSet';
import { addDays } from '../../utils/calendarDate';
import { floorToMinutes } from '../../utils/duration';
import {
  capitalizeText,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDateWithYear,
  formatDuration,
} from '../../utils/format';
import { html, renderTable } from './html';

function renderSection(title, content) {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderWeekTotals({ log, profile }) {
  const columns = isDomestic(profile)
    ? { driveMin: 'Driving', workMin: 'Working time' }
    : {
        driveMin: 'Driving (of 56)',
        fortnightDriveMin: 'Fortnight (of 90)',
        workMin: 'Working time (of 60)',
      };
  const rows = log.weeks.map((week) => [
    formatDateRange(week.startDate, addDays(week.startDate, 6), formatDate),
    ...Object.keys(columns).map((field) => formatDuration(week[field])),
  ]);
  const { averageWorkMin, periodStartDate, periodLastDate } = log.average;
  const referencePeriod = formatDateRange(periodStartDate, periodLastDate, formatDateWithYear);
  return renderSection('Whole weeks', [
    renderTable(['Week', ...Object.values(columns)], rows),
    html`<p>
      Average working time: <b>${formatDuration(averageWorkMin)}</b> a week (limit 48:00) so far in
      the reference period ${referencePeriod}.
    </p>`,
  ]);
}

export function renderWeeklyRests({ log, profile, now }) {
  if (isDomestic(profile)) return null;
  const rows = log.weeklyRests.map((rest) => [
    formatDateTime(rest.start, profile.timeZone),
    rest.end === null ? 'Still running' : formatDateTime(rest.end, profile.timeZone),
    formatDuration(floorToMinutes((rest.end ?? now) - rest.start)),
    capitalizeText(rest.type.toLowerCase()),
    formatCompensationStatus(rest, profile.timeZone) || '–',
  ]);
  const table = renderTable(['Start', 'End', 'Length', 'Type', 'Compensation'], rows);
  return renderSection('Weekly rests', rows.length > 0 ? table : html`<p>None recorded.</p>`);
}

export function renderLeave({ log }) {
  const leaveDays = log.days.map((day) => day.leaveDay).filter(Boolean);
  const labels = leaveDays.map(
    ({ date, creditMin }) => `${formatDate(date)} (${formatDuration(creditMin)})`,
  );
  return renderSection('Leave', html`<p>${labels.join(', ') || 'None recorded.'}</p>`);
}

export function renderInfringements({ log, profile }) {
  const rows = log.days
    .flatMap((day) => day.infringements)
    .map((infringement) => [
      formatDateTime(infringement.occurredAt, profile.timeZone),
      LIMIT_LABELS[infringement.limitKey].label,
      formatInfringement(infringement),
    ]);
  const table = renderTable(['When', 'Rule', 'Amount'], rows);
  return renderSection(
    'Possible infringements',
    rows.length > 0 ? table : html`<p>None found.</p>`,
  );
}
