import { isNap } from '@/domain/analytics/sleepDays';
import type { ReportPeriod, SleepReport } from '@/domain/export/sleepReport';
import { computePausesPerHour } from '@/domain/snoring/apneaRisk';
import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

import { html, type Html, type HtmlValue } from './html';
import { renderSection, renderTable, type ReportContext, type TableColumn } from './reportElements';

type MeasurementField =
  'asleepMinutes' | 'efficiency' | 'sleepLatencyMinutes' | 'awakeningCount' | 'snoreMinutes';

/** The columns that a session and a month's averages have in common. */
function listMeasurementColumns<Row>(
  getMeasurements: (row: Row) => Pick<EndedSession, MeasurementField> | null,
  { t, formatDecimal, formatDuration, formatOptional, formatPercent }: ReportContext,
): TableColumn<Row>[] {
  const formats: [MeasurementField, (value: number) => string][] = [
    ['asleepMinutes', formatDuration],
    ['efficiency', formatPercent],
    ['sleepLatencyMinutes', formatDuration],
    ['awakeningCount', formatDecimal],
    ['snoreMinutes', formatDuration],
  ];
  return formats.map(([field, format]) => ({
    title: t(`export.report.columns.${field}`),
    renderCell: (row) => formatOptional(getMeasurements(row)?.[field], format),
  }));
}

function formatMonth({ sessions }: ReportPeriod, { formatDate }: ReportContext): string {
  return formatDate(sessions[0].sleepDate, 'monthYear');
}

export function renderMonthlySection({ months }: SleepReport, context: ReportContext): Html {
  const { t, formatDecimal, formatMinuteOfDay, formatOptional } = context;
  const columns: TableColumn<ReportPeriod>[] = [
    { title: t('export.report.columns.month'), renderCell: (month) => formatMonth(month, context) },
    { title: t('export.report.columns.nights'), renderCell: ({ sleep }) => sleep?.nightCount ?? 0 },
    {
      title: t('export.report.columns.bedtime'),
      renderCell: ({ sleep }) => formatOptional(sleep?.bedtimeMinute, formatMinuteOfDay),
    },
    {
      title: t('export.report.columns.wakeTime'),
      renderCell: ({ sleep }) => formatOptional(sleep?.wakeMinute, formatMinuteOfDay),
    },
    ...listMeasurementColumns<ReportPeriod>(({ sleep }) => sleep, context),
    {
      title: t('export.report.columns.pauseRate'),
      renderCell: ({ pauses }) => formatOptional(pauses?.pausesPerHour, formatDecimal),
    },
  ];
  return renderSection(t('export.report.monthsTitle'), null, renderTable(columns, months));
}

function renderPauseRate(session: EndedSession, { t, formatDecimal }: ReportContext): HtmlValue {
  if (session.apneaRisk === 'insufficient') return t('common.noValue');
  const rate = formatDecimal(computePausesPerHour(session));
  return session.apneaRisk === 'elevated' ? html`<span class="elevated">${rate}</span>` : rate;
}

function listNotes(
  session: EndedSession,
  month: ReportPeriod,
  schedule: SleepSchedule,
  { t }: ReportContext,
): string[] {
  const day = month.days.find(({ date }) => date === session.sleepDate);
  return [
    isNap(session, schedule) && t('export.report.notes.nap'),
    day?.isComplete === false && t('export.report.notes.incomplete'),
    session.signalQuality === 'weak' && t('export.report.notes.weakSignal'),
    session.signalQuality === 'none' && t('export.report.notes.noSignal'),
    session.source === 'manual' && t('export.report.notes.manual'),
    session.sourceName,
    ...session.tags.map((tag) => t(`checkIn.tags.${tag}`)),
  ].filter((note) => typeof note === 'string');
}

/** One table per month, because iOS's print engine does not repeat a header after a page break. */
export function renderNightlySections(
  { months, schedule }: SleepReport,
  context: ReportContext,
): Html[] {
  const { t, formatDate, formatTime } = context;
  return months.map((month) => {
    const columns: TableColumn<EndedSession>[] = [
      {
        title: t('export.report.columns.date'),
        renderCell: ({ sleepDate }) => formatDate(sleepDate, 'weekdayDayMonth'),
      },
      {
        title: t('export.report.columns.bedtime'),
        renderCell: ({ start, timeZone }) => formatTime(start, timeZone),
      },
      {
        title: t('export.report.columns.wakeTime'),
        renderCell: ({ end, timeZone }) => formatTime(end, timeZone),
      },
      ...listMeasurementColumns<EndedSession>((session) => session, context),
      {
        title: t('export.report.columns.pauseRate'),
        renderCell: (session) => renderPauseRate(session, context),
      },
      {
        title: t('export.report.columns.notes'),
        isText: true,
        renderCell: (session) => listNotes(session, month, schedule, context).join(' · '),
      },
    ];
    return renderSection(
      t('export.report.nightsTitle'),
      formatMonth(month, context),
      renderTable(columns, month.sessions),
    );
  });
}
