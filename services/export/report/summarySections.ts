import { getSnoreMinutes } from '@/domain/analytics/nightStatistics';
import type { PauseSummary } from '@/domain/export/reportSummary';
import type { SleepReport } from '@/domain/export/sleepReport';
import { computePhasePercentages } from '@/domain/scores/phasePercentages';
import { computePausesPerHour } from '@/domain/snoring/apneaRisk';
import type { PhaseMinutes } from '@/types/sleep';

import { html, type Html } from './html';
import {
  renderParagraph,
  renderSection,
  renderStatistics,
  type ReportContext,
} from './reportElements';

function renderPhaseShares(phaseMinutes: PhaseMinutes, { t, formatPercent }: ReportContext): Html {
  const { awake, light, deep, rem } = computePhasePercentages(phaseMinutes);
  return renderParagraph(
    t('export.report.summary.phases', {
      awake: formatPercent(awake),
      light: formatPercent(light),
      deep: formatPercent(deep),
      rem: formatPercent(rem),
    }),
  );
}

export function renderSleepSection({ sleep, schedule }: SleepReport, context: ReportContext): Html {
  const { t, formatDuration, formatMinuteOfDay, formatOptional } = context;
  const title = t('export.report.summary.title');
  if (sleep === null) {
    return renderSection(title, null, renderParagraph(t('export.report.summary.noCompleteNights')));
  }

  const formatDeviation = (minutes: number): string | undefined =>
    sleep.nightCount > 1
      ? t('export.report.summary.deviation', { duration: formatDuration(minutes) })
      : undefined;
  const statistics = renderStatistics([
    {
      label: t('export.report.summary.asleep'),
      value: formatDuration(sleep.asleepMinutes),
      detail: t('export.report.summary.goal', {
        duration: formatDuration(schedule.goalHours * 60),
      }),
    },
    { label: t('export.report.summary.inBed'), value: formatDuration(sleep.inBedMinutes) },
    {
      label: t('export.report.summary.bedtime'),
      value: formatMinuteOfDay(sleep.bedtimeMinute),
      detail: formatDeviation(sleep.bedtimeDeviationMinutes),
    },
    {
      label: t('export.report.summary.wakeTime'),
      value: formatMinuteOfDay(sleep.wakeMinute),
      detail: formatDeviation(sleep.wakeDeviationMinutes),
    },
    {
      label: t('export.report.summary.efficiency'),
      value: formatOptional(sleep.efficiency, context.formatPercent),
    },
    {
      label: t('export.report.summary.latency'),
      value: formatOptional(sleep.sleepLatencyMinutes, formatDuration),
    },
    {
      label: t('sleep.facts.awakenings'),
      value: formatOptional(sleep.awakeningCount, context.formatDecimal),
    },
    {
      label: t('export.report.summary.quality'),
      value: formatOptional(sleep.qualityScore, context.formatNumber),
    },
  ]);
  return renderSection(title, t('export.report.summary.basis', { count: sleep.nightCount }), [
    statistics,
    sleep.phaseMinutes && renderPhaseShares(sleep.phaseMinutes, context),
  ]);
}

function renderRiskCounts({ nightCounts }: PauseSummary, { t }: ReportContext): Html {
  const text = t('export.report.breathing.riskCounts', nightCounts);
  return renderParagraph(
    nightCounts.elevated > 0 ? html`<span class="elevated">${text}</span>` : text,
  );
}

export function renderBreathingSection(report: SleepReport, context: ReportContext): Html {
  const { t, formatDate, formatDecimal, formatDuration, formatOptional } = context;
  const { days, sleep, pauses } = report;
  const title = t('export.report.breathing.title');
  const snoreMinutes = days.flatMap((day) => getSnoreMinutes(day) ?? []);
  if (snoreMinutes.length === 0) {
    return renderSection(title, null, renderParagraph(t('export.report.breathing.noAudio')));
  }

  const highestRateSession = pauses?.highestRateSession;
  const statistics = renderStatistics([
    {
      label: t('export.report.breathing.snoring'),
      value: formatOptional(sleep?.snoreMinutes, formatDuration),
    },
    {
      label: t('export.report.breathing.snoringNights'),
      value: t('export.report.breathing.fraction', {
        part: snoreMinutes.filter((minutes) => minutes > 0).length,
        total: snoreMinutes.length,
      }),
    },
    {
      label: t('export.report.breathing.pauseRate'),
      value: formatOptional(pauses?.pausesPerHour, formatDecimal),
    },
    {
      label: t('export.report.breathing.highestRate'),
      value: formatOptional(
        highestRateSession && computePausesPerHour(highestRateSession),
        formatDecimal,
      ),
      detail: highestRateSession?.breathingPauseCount
        ? formatDate(highestRateSession.sleepDate, 'dayMonthYear')
        : undefined,
    },
  ]);
  return renderSection(title, t('export.report.breathing.basis', { count: snoreMinutes.length }), [
    statistics,
    pauses
      ? renderRiskCounts(pauses, context)
      : renderParagraph(t('export.report.breathing.noRisk')),
  ]);
}
