import {
  DIARY_STATES,
  DIARY_TICK_MINUTES,
  type DiaryRow,
  type SleepDiary,
} from '@/domain/export/sleepDiary';
import { DAYS_PER_WEEK } from '@/domain/time/calendar';
import { MINUTES_PER_DAY } from '@/domain/time/units';
import { printColors } from '@/theme/printColors';
import { clamp } from '@/utils/clamp';

import { html, type Html } from './html';
import { renderSection, type ReportContext } from './reportElements';

// Lengths are SVG user units.
const CHART_WIDTH = 690;
const PLOT_LEFT = 66;
const PLOT_WIDTH = 600;
const AXIS_HEIGHT = 17;
const BOTTOM_PADDING = 5;
/** What the first page has left below the summary. Rows shrink to fit. */
const MAX_PLOT_HEIGHT = 400;
const MIN_ROW_HEIGHT = 1;
const MAX_ROW_HEIGHT = 22;
const LABEL_HEIGHT = 11;
/** Thinner rows have no space between their bars, which would print as moiré. */
const MIN_SPACED_ROW_HEIGHT = 4;
const SPACED_BAR_FRACTION = 0.7;

function toWidth(minutes: number): number {
  return (minutes * PLOT_WIDTH) / MINUTES_PER_DAY;
}

function renderAxis(originMinute: number, bottom: number, context: ReportContext): Html[] {
  return Array.from({ length: MINUTES_PER_DAY / DIARY_TICK_MINUTES + 1 }, (_, index) => {
    const minute = index * DIARY_TICK_MINUTES;
    const x = PLOT_LEFT + toWidth(minute);
    const label = context.formatMinuteOfDay(originMinute + minute + MINUTES_PER_DAY);
    return html`<path d="M${x} ${AXIS_HEIGHT}V${bottom}" stroke="${printColors.border}" />
      <text x="${x}" y="${LABEL_HEIGHT}" text-anchor="middle">${label}</text>`;
  });
}

function renderBars({ bars }: DiaryRow, centerY: number, rowHeight: number): Html[] {
  const height = rowHeight < MIN_SPACED_ROW_HEIGHT ? rowHeight : rowHeight * SPACED_BAR_FRACTION;
  return bars.map(
    ({ state, startMinute, endMinute }) =>
      html`<rect
        x="${(PLOT_LEFT + toWidth(startMinute)).toFixed(1)}"
        y="${(centerY - height / 2).toFixed(2)}"
        width="${toWidth(endMinute - startMinute).toFixed(1)}"
        height="${height.toFixed(2)}"
        fill="${printColors[state]}"
      />`,
  );
}

/** Labels every date if they fit, and otherwise dates a whole number of weeks apart. */
function getRowsPerLabel(rowHeight: number): number {
  if (rowHeight >= LABEL_HEIGHT) return 1;
  return DAYS_PER_WEEK * Math.ceil(LABEL_HEIGHT / (DAYS_PER_WEEK * rowHeight));
}

export function renderDiarySection(
  { originMinute, rows }: SleepDiary,
  context: ReportContext,
): Html {
  const { t, formatDate } = context;
  const rowHeight = clamp(MAX_PLOT_HEIGHT / rows.length, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  const bottom = AXIS_HEIGHT + rows.length * rowHeight;
  const plot = rows.map((row, index) => {
    const centerY = AXIS_HEIGHT + (index + 0.5) * rowHeight;
    const label =
      index % getRowsPerLabel(rowHeight) === 0 &&
      html`<text y="${centerY}" dy="0.35em">${formatDate(row.date, 'weekdayDayMonth')}</text>`;
    return [label, renderBars(row, centerY, rowHeight)];
  });
  const legend = DIARY_STATES.map(
    (state) =>
      html`<i style="background: ${printColors[state]}"></i>
        <small>${t(`export.report.diary.${state}`)}</small>`,
  );
  return renderSection(
    t('export.report.diary.title'),
    t('export.report.diary.subtitle'),
    html`<svg viewBox="0 0 ${CHART_WIDTH} ${bottom + BOTTOM_PADDING}">
        ${renderAxis(originMinute, bottom, context)}${plot}
      </svg>
      <p class="legend">${legend}</p>`,
  );
}
