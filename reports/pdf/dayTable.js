import { MODE_LABELS, MODES } from '../../constants/modes';
import { HOUR_MS } from '../../constants/time';
import { formatInfringement } from '../../rules/limitText';
import { listHourMarks, listStripBars } from '../../rules/log/stripGeometry';
import { GAP, SUMMARY } from '../../rules/timeline/segment';
import { getDurationMs } from '../../utils/duration';
import { formatDate, formatDuration, formatRelativeTime, formatTime } from '../../utils/format';
import { html } from './html';

const STRIP_WIDTH = 400;
const STRIP_HEIGHT = 20;
const LABEL_HEIGHT = 11;

function renderBar({ mode, left, width, height }, stripWidth, stripHeight) {
  const x = (left * stripWidth).toFixed(2);
  const y = ((1 - height) * stripHeight).toFixed(1);
  return html`<rect
    class="${mode}"
    x="${x}"
    y="${y}"
    width="${(width * stripWidth).toFixed(2)}"
    height="${(height * stripHeight).toFixed(1)}"
  />`;
}

function renderHourMark({ hour, label, fraction }) {
  const x = (fraction * STRIP_WIDTH).toFixed(1);
  const text =
    hour % 2 === 0 && html`<text x="${x}" y="${STRIP_HEIGHT + LABEL_HEIGHT - 1}">${label}</text>`;
  return html`<line x1="${x}" x2="${x}" y1="0" y2="${STRIP_HEIGHT + 2}" />${text}`;
}

function listDayNotes(day) {
  const hourCount = getDurationMs(day) / HOUR_MS;
  return [
    day.summary && 'Summary: totals only',
    day.isEdited && 'Edited',
    day.leaveDay && `Leave, ${formatDuration(day.leaveDay.creditMin)} credited`,
    hourCount !== 24 && `Clocks changed: ${hourCount} h day`,
    ...day.infringements.map((infringement) => `(!) ${formatInfringement(infringement)}`),
  ].filter(Boolean);
}

function formatShift({ start, end }, timeZone) {
  const startTime = formatTime(start, timeZone);
  return end === null
    ? `From ${startTime}`
    : `${startTime}–${formatRelativeTime(end, start, timeZone)}`;
}

function renderDayRow(day, timeZone) {
  const bars = listStripBars(day.items, day).map((bar) =>
    renderBar(bar, STRIP_WIDTH, STRIP_HEIGHT),
  );
  const formatTotal = (mode) => (day.totals[mode] > 0 ? formatDuration(day.totals[mode]) : '–');
  return html`<tr class="day">
    <td>
      <b>${formatDate(day.date)}</b
      >${day.shifts.map((shift) => html`<div class="note">${formatShift(shift, timeZone)}</div>`)}
    </td>
    <td class="strip-cell">
      <svg class="strip" viewBox="0 0 ${STRIP_WIDTH} ${STRIP_HEIGHT + LABEL_HEIGHT}">
        ${listHourMarks(day, timeZone).map(renderHourMark)}${bars}
      </svg>
      <div class="note">${listDayNotes(day).join(' · ')}</div>
    </td>
    ${MODES.map((mode) => html`<td>${formatTotal(mode)}</td>`)}
  </tr>`;
}

function renderLegend() {
  const labels = { ...MODE_LABELS, [SUMMARY]: 'Summary, no inner times', [GAP]: 'Not recorded' };
  const interval = { start: 0, end: 1 };
  const keys = Object.entries(labels).map(([mode, label]) => {
    const [bar] = listStripBars([{ mode, ...interval }], interval);
    return html`<span
      ><svg width="18" height="13" viewBox="-1 -1 18 13">${renderBar(bar, 16, 11)}</svg>
      ${label}</span
    >`;
  });
  return html`<div class="legend">${keys}</div>`;
}

export function renderDayTable({ log, profile }) {
  return html`<h2>Day by day</h2>
    ${renderLegend()}
    <table>
      <thead>
        <tr>
          <th>Day and shift</th>
          <th></th>
          <th>Driving</th>
          <th>Other work</th>
          <th>Avail.</th>
          <th>Rest</th>
        </tr>
      </thead>
      <tbody>
        ${log.days.map((day) => renderDayRow(day, profile.timeZone))}
      </tbody>
    </table>`;
}
