import type { ReactNode } from 'react';

import { ExportForm } from '@/components/export/ExportForm';
import { ExportLayout } from '@/components/export/ExportLayout';
import { ExportLocked } from '@/components/export/ExportLocked';
import { ExportNoNights } from '@/components/export/ExportNoNights';
import { QueryContent } from '@/components/ui/QueryContent';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useLimits } from '@/hooks/useLimits';
import { useServices } from '@/hooks/useServices';

export default function ExportScreen(): ReactNode {
  const { canExport } = useLimits();
  const historyRange = useHistoryQuery(['exportRange'], useServices().exporter.findHistoryRange);

  if (canExport && historyRange.data) return <ExportForm historyRange={historyRange.data} />;
  return (
    <ExportLayout>
      {canExport ? (
        <QueryContent query={historyRange} skeletonHeights={[44, 152, 146, 160]}>
          {() => <ExportNoNights />}
        </QueryContent>
      ) : (
        <ExportLocked />
      )}
    </ExportLayout>
  );
}
