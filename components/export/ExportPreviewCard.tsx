import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { ExportPreview } from '@/services/export/exportContent';
import type { ExportFormat } from '@/types/export';

import { DocumentThumbnail } from './DocumentThumbnail';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';

interface ExportPreviewCardProps {
  preview: ExportPreview;
  format: ExportFormat;
}

export function ExportPreviewCard({ preview, format }: ExportPreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { sessionCount, nightCount, averageAsleepMinutes, diaryRows } = preview;
  const countText =
    nightCount > 0
      ? t('export.preview.nights', { count: nightCount })
      : t('export.preview.naps', { count: sessionCount });
  return (
    <Card>
      <Row gap="xl">
        <DocumentThumbnail format={format} diaryRows={diaryRows} />
        <Column fill gap="sm">
          <Figure text={countText} />
          {averageAsleepMinutes !== null && (
            <Stat
              size="titleSmall"
              label={t('export.preview.average')}
              value={formatDuration(averageAsleepMinutes)}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
