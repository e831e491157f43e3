import { printColors } from '@/theme/printColors';

import type { Html } from './html';

// Widths are relative, because iOS sets its own page margins and Android takes them from `@page`.
export const REPORT_STYLES: Html = {
  markup: `<style>
    @page { size: A4; margin: 40pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      color: ${printColors.text};
      background: ${printColors.paper};
      font: 9pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      font-variant-numeric: tabular-nums;
      overflow-wrap: break-word;
    }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
      padding-bottom: 8pt; border-bottom: 2pt solid ${printColors.primary}; }
    header > div { min-width: 0; }
    h1 { font-size: 21pt; line-height: 1.2; letter-spacing: -0.3pt; }
    h2 { margin: 13pt 0 5pt; font-size: 11pt; color: ${printColors.primary}; break-after: avoid; }
    h2 small { margin-left: 5pt; }
    small, dt { font-size: 8pt; font-weight: 400; color: ${printColors.textMuted}; }
    section, tr, svg { break-inside: avoid; }
    svg { display: block; width: 100%; font-size: 9.5px; }
    svg text { fill: ${printColors.textMuted}; }
    .patient { font-size: 12pt; font-weight: 600; }
    .period { flex-shrink: 0; text-align: right; }
    .disclaimer { margin-top: 8pt; padding: 6pt 9pt; border-radius: 4pt; background: ${printColors.warningSurface}; }
    .statistics { display: grid; grid-template-columns: repeat(4, 1fr); gap: 4pt; }
    .statistics > div { padding: 5pt 8pt; border-radius: 4pt; background: ${printColors.surface}; }
    .statistics strong { display: block; font-size: 13pt; line-height: 1.25; }
    .paragraph { margin-top: 5pt; }
    .legend { margin-top: 3pt; text-align: right; }
    .legend i { display: inline-block; width: 12pt; height: 6pt; margin: 0 3pt 0 10pt; }
    .elevated { color: ${printColors.warning}; font-weight: 700; }
    table { width: 100%; border-collapse: collapse; font-size: 7.5pt; line-height: 1.1; }
    thead { display: table-header-group; }
    th { vertical-align: bottom; font-size: 7pt; border-bottom: 1pt solid ${printColors.text}; }
    th, td { padding: 0.75pt 4pt; text-align: right; }
    td { white-space: nowrap; }
    tbody tr:nth-child(even) { background: ${printColors.surface}; }
    th:first-child, td:first-child { text-align: left; }
    .text { width: 24%; padding-left: 10pt; text-align: left; white-space: normal; overflow-wrap: anywhere; }
  </style>`,
};
