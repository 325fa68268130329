import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../constants/legalText';
import { MODE_LABELS, MODES } from '../../constants/modes';
import { formatRuleSet } from '../../rules/ruleSet';
import {
  formatCount,
  formatDateRange,
  formatDateTime,
  formatDateWithYear,
  formatDuration,
} from '../../utils/format';
import { renderDayTable } from './dayTable';
import { html } from './html';
import { STYLESHEET } from './stylesheet';
import {
  renderInfringements,
  renderLeave,
  renderWeeklyRests,
  renderWeekTotals,
} from './summarySections';

function renderHeader({ log, profile, now }) {
  const period = formatDateRange(log.days[0].date, log.days.at(-1).date, formatDateWithYear);
  const createdAt = formatDateTime(now, profile.timeZone, formatDateWithYear);
  const totals = MODES.map(
    (mode) => html`<div>${MODE_LABELS[mode]}<b>${formatDuration(log.totals[mode])}</b></div>`,
  );
  return html`<header>
      <div>
        <h1>Drivers’ hours report</h1>
        <div class="period">${period} · ${formatCount(log.days.length, 'day')}</div>
      </div>
      <div class="details">
        ${profile.driverName && html`<b class="period">${profile.driverName}</b>`}
        <div>${formatRuleSet(profile)} · Times in ${profile.timeZone}</div>
        <div>Made with Hourhaul on ${createdAt}</div>
      </div>
    </header>
    <div class="totals">${totals}</div>`;
}

/** Builds the A4 report. `report` is `{ log, profile, now }`, with `log` from `describeLog`. */
export function buildReportHtml(report) {
  const sections = [
    renderHeader,
    renderWeekTotals,
    renderWeeklyRests,
    renderLeave,
    renderInfringements,
    renderDayTable,
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Drivers’ hours report</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections.map((renderPart) => renderPart(report))}
        <footer>
          <b>${DISCLAIMER_TITLE}.</b> ${DISCLAIMER_TEXT} Each total is rounded down to the minute,
          so the days can add up to slightly less than their week.
        </footer>
      </body>
    </html>`.markup;
}
