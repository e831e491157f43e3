import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { isRangeTooLong } from '@/domain/export/exportRange';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useExportRange } from '@/hooks/useExportRange';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useServices } from '@/hooks/useServices';
import type { ExportFormat } from '@/types/export';
import type { DateRange } from '@/types/time';

import { DateRangeCard } from './DateRangeCard';
import { EmptyRangeBanner } from './EmptyRangeBanner';
import { ExportLayout } from './ExportLayout';
import { ExportPreviewCard } from './ExportPreviewCard';
import { FormatCard } from './FormatCard';
import { RangePresets } from './RangePresets';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { QueryContent } from '../ui/QueryContent';
import { Text } from '../ui/Text';

export function ExportForm({ historyRange }: { historyRange: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { range, preset, selectPreset, selectDate } = useExportRange(historyRange);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [patientName, setPatientName] = useState('');
  const isTooLong = isRangeTooLong({ format, range });
  const preview = useHistoryQuery(['exportPreview', range], () => exporter.loadPreview(range));
  const sharing = useExclusiveMutation({
    mutationFn: () => exporter.shareExport({ format, range, patientName }),
    onSuccess(outcome) {
      if (outcome !== 'shared' && outcome !== 'cancelled') toast(t(`export.${outcome}.title`));
    },
    onError: () => toast.error(t('export.failed')),
  });

  const shareButton = (
    <Button
      icon="share-outline"
      label={t(`export.formats.${format}.action`)}
      isBusy={sharing.isPending}
      isDisabled={isTooLong || !preview.data?.sessionCount}
      onPress={sharing.mutate}
    />
  );
  return (
    <ExportLayout footer={shareButton}>
      <RangePresets value={preset} onChange={selectPreset} />
      {isTooLong && (
        <Banner
          icon="documents-outline"
          title={t('export.rangeTooLong.title')}
          message={t('export.rangeTooLong.message')}
          action={{ label: t('export.rangeTooLong.action'), onPress: () => setFormat('csv') }}
        />
      )}
      <QueryContent query={preview} skeletonHeights={[152]}>
        {(data) =>
          data.sessionCount === 0 ? (
            <EmptyRangeBanner historyRange={historyRange} onSelectAll={() => selectPreset('all')} />
          ) : (
            <ExportPreviewCard preview={data} format={format} />
          )
        }
      </QueryContent>
      <DateRangeCard range={range} onSelectDate={selectDate} />
      <FormatCard
        format={format}
        patientName={patientName}
        onChangeFormat={setFormat}
        onChangePatientName={setPatientName}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('export.privacy')}
      </Text>
    </ExportLayout>
  );
}
