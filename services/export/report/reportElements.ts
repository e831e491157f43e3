import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';

import { html, type Html, type HtmlValue } from './html';

export interface ReportContext extends Formatter {
  t: TFunction;
  /** A dash for a value that was not measured. */
  formatOptional(value: number | null | undefined, format: (value: number) => string): string;
  /** At most one decimal. */
  formatDecimal(value: number): string;
}

interface Statistic {
  label: string;
  value: string;
  detail?: string;
}

export interface TableColumn<Row> {
  title: string;
  /** Left-aligned and wrapping. Other columns hold figures. */
  isText?: boolean;
  renderCell(row: Row): HtmlValue;
}

export function createReportContext(t: TFunction, formatter: Formatter): ReportContext {
  return {
    ...formatter,
    t,
    formatOptional: (value, format) =>
      typeof value === 'number' ? format(value) : t('common.noValue'),
    formatDecimal: (value) => formatter.formatNumber(value, 1),
  };
}

export function renderSection(title: string, subtitle: string | null, content: HtmlValue): Html {
  return html`<section>
    <h2>${title} <small>${subtitle}</small></h2>
    ${content}
  </section>`;
}

export function renderParagraph(content: HtmlValue): Html {
  return html`<p class="paragraph">${content}</p>`;
}

export function renderStatistics(statistics: Statistic[]): Html {
  const items = statistics.map(
    ({ label, value, detail = null }) =>
      html`<div>
        <dt>${label}</dt>
        <dd><strong>${value}</strong><small>${detail}</small></dd>
      </div>`,
  );
  return html`<dl class="statistics">${items}</dl>`;
}

export function renderTable<Row>(columns: TableColumn<Row>[], rows: Row[]): Html {
  const getClass = (column: TableColumn<Row>): string => (column.isText ? 'text' : '');
  const headings = columns.map(
    (column) => html`<th class="${getClass(column)}">${column.title}</th>`,
  );
  const renderCells = (row: Row): Html[] =>
    columns.map((column) => html`<td class="${getClass(column)}">${column.renderCell(row)}</td>`);
  const bodyRows = rows.map(
    (row) =>
      html`<tr>
        ${renderCells(row)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
