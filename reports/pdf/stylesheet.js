import { html } from './html';

// Black, white and greys only: height and shade tell the modes apart on any printer.
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 16pt;
    padding-bottom: 6pt;
    border-bottom: 2pt solid #000;
  }
  h1 {
    margin: 0;
    font-size: 19pt;
    white-space: nowrap;
  }
  h2 {
    margin: 13pt 0 4pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 2pt 0;
  }
  section,
  tr,
  footer {
    break-inside: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 4pt;
    border-bottom: 0.5pt solid #bbb;
    text-align: right;
  }
  th {
    border-bottom: 1pt solid #000;
    font-size: 8pt;
    vertical-align: bottom;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
    text-align: left;
    white-space: nowrap;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  footer {
    margin-top: 13pt;
    padding-top: 6pt;
    border-top: 1pt solid #000;
    font-size: 8pt;
  }
  .period {
    font-size: 12pt;
  }
  .details {
    text-align: right;
    overflow-wrap: anywhere;
  }
  .totals {
    display: flex;
    gap: 6pt;
    margin-top: 10pt;
  }
  .totals div {
    flex: 1;
    padding: 5pt 8pt;
    border: 0.5pt solid #888;
    border-radius: 4pt;
  }
  .totals b {
    display: block;
    font-size: 15pt;
  }
  .note {
    color: #444;
    font-size: 7.5pt;
    text-align: left;
  }
  .strip-cell {
    width: 58%;
  }
  .strip {
    display: block;
    width: 100%;
    overflow: visible;
  }
  .strip text {
    font-size: 8.5px;
    fill: #444;
    text-anchor: middle;
  }
  .strip line {
    stroke: #bbb;
    stroke-width: 0.5;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 3pt 12pt;
    margin-bottom: 3pt;
    font-size: 8pt;
    break-after: avoid;
  }
  .DRIVE {
    fill: #000;
  }
  .WORK {
    fill: #707070;
  }
  .AVAIL {
    fill: #fff;
    stroke: #000;
    stroke-width: 0.7;
  }
  .REST {
    fill: #aaa;
  }
  .SUMMARY {
    fill: #e4e4e4;
    stroke: #000;
    stroke-width: 0.7;
    stroke-dasharray: 3 2;
  }
  .GAP {
    fill: none;
    stroke: #444;
    stroke-width: 0.7;
    stroke-dasharray: 1 2;
  }
</style>`;
