import type { SleepReport } from '@/domain/export/sleepReport';
import { i18n } from '@/i18n';
import type { LocaleState } from '@/stores/localeStore';
import type { ExportRequest } from '@/types/export';
import type { LocalDate } from '@/types/time';

import { renderDiarySection } from './diarySection';
import { html, type Html } from './html';
import {
  createReportContext,
  renderParagraph,
  renderSection,
  type ReportContext,
} from './reportElements';
import { REPORT_STYLES } from './reportStyles';
import { renderBreathingSection, renderSleepSection } from './summarySections';
import { renderMonthlySection, renderNightlySections } from './tableSections';

const MIN_MONTH_COUNT_FOR_AVERAGES = 3;
const METHOD_TOPICS = ['sleep', 'averages', 'breathing', 'sources'] as const;

interface ReportHeading extends Pick<ExportRequest, 'patientName' | 'range'> {
  today: LocalDate;
}

function renderHeader(
  { patientName, range, today }: ReportHeading,
  { t, formatDate, formatDateRange }: ReportContext,
): Html {
  return html`<header>
      <div>
        <h1>${t('export.report.title')}</h1>
        <p class="patient">${patientName.trim()}</p>
      </div>
      <div class="period">
        <p><strong>${formatDateRange(range, 'dayMonthYear')}</strong></p>
        <small>${t('export.report.created', { date: formatDate(today, 'dayMonthYear') })}</small>
      </div>
    </header>
    <p class="disclaimer">
      <strong>${t('export.report.disclaimer.title')}</strong>
      ${t('export.report.disclaimer.message')}
    </p>`;
}

function renderMethodSection({ t }: ReportContext): Html {
  const paragraphs = METHOD_TOPICS.map((topic) =>
    renderParagraph(
      html`<strong>${t(`export.report.method.${topic}.title`)}</strong>
        ${t(`export.report.method.${topic}.text`)}`,
    ),
  );
  return renderSection(t('export.report.method.title'), null, paragraphs);
}

/** A self-contained document with no scripts, fonts or images to load. */
export function renderReportHtml(
  report: SleepReport,
  heading: ReportHeading,
  { language, formatter }: LocaleState,
): string {
  const context = createReportContext(i18n.getFixedT(language), formatter);
  const sections = [
    renderHeader(heading, context),
    renderSleepSection(report, context),
    renderBreathingSection(report, context),
    renderDiarySection(report.diary, context),
    report.months.length >= MIN_MONTH_COUNT_FOR_AVERAGES && renderMonthlySection(report, context),
    renderMethodSection(context),
    renderNightlySections(report, context),
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${context.t('export.report.title')}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
