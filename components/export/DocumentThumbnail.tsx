import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import type { DiaryRow } from '@/domain/export/sleepDiary';
import { MINUTES_PER_DAY } from '@/domain/time/units';
import { printColors } from '@/theme/printColors';
import type { ExportFormat } from '@/types/export';

const PAGE_WIDTH = 88;
const PAGE_HEIGHT = 118;
const PAGE_MARGIN = 9;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const COLUMN_OFFSETS = [0, 18, 36, 54];
const COLUMN_WIDTH = 16;
const DIARY_TOP = 36;
const DIARY_ROW_HEIGHT = 5;
const TABLE_ROW_COUNT = 10;
const TABLE_ROW_HEIGHT = 10.2;

function ReportSketch({ diaryRows }: { diaryRows: DiaryRow[] }): ReactNode {
  const scale = CONTENT_WIDTH / MINUTES_PER_DAY;
  return (
    <>
      <Rect y={1} width={34} height={5} rx={2} fill={printColors.text} />
      <Rect y={10} width={CONTENT_WIDTH} height={1} fill={printColors.primary} />
      {COLUMN_OFFSETS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={16}
          width={COLUMN_WIDTH}
          height={12}
          rx={2}
          fill={printColors.inBed}
        />
      ))}
      <Rect y={32} width={CONTENT_WIDTH} height={67} rx={2} fill={printColors.surface} />
      {diaryRows.flatMap((row, rowIndex) =>
        row.bars.map((bar, barIndex) => (
          <Rect
            key={`${row.date}/${barIndex}`}
            x={bar.startMinute * scale}
            y={DIARY_TOP + rowIndex * DIARY_ROW_HEIGHT}
            width={(bar.endMinute - bar.startMinute) * scale}
            height={3.5}
            fill={printColors[bar.state]}
          />
        )),
      )}
    </>
  );
}

function SpreadsheetSketch(): ReactNode {
  return Array.from({ length: TABLE_ROW_COUNT }, (_, rowIndex) =>
    COLUMN_OFFSETS.map((x) => (
      <Rect
        key={`${rowIndex}/${x}`}
        x={x}
        y={rowIndex * TABLE_ROW_HEIGHT}
        width={COLUMN_WIDTH}
        height={8}
        rx={1.5}
        fill={rowIndex === 0 ? printColors.primary : printColors.border}
      />
    )),
  ).flat();
}

interface DocumentThumbnailProps {
  format: ExportFormat;
  diaryRows: DiaryRow[];
}

export function DocumentThumbnail({ format, diaryRows }: DocumentThumbnailProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={PAGE_WIDTH} height={PAGE_HEIGHT}>
        <Rect width={PAGE_WIDTH} height={PAGE_HEIGHT} rx={8} fill={printColors.paper} />
        <G transform={`translate(${PAGE_MARGIN} ${PAGE_MARGIN})`}>
          {format === 'pdf' ? <ReportSketch diaryRows={diaryRows} /> : <SpreadsheetSketch />}
        </G>
      </Svg>
    </View>
  );
}
