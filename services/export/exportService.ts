import pLimit from 'p-limit';

import type { ExportRepository } from '@/database/exportRepository';
import { isRangeTooLong } from '@/domain/export/exportRange';
import type { LimitsStore } from '@/stores/limitsStore';
import type { ExportOutcome, ExportRequest } from '@/types/export';
import type { PlatformServices } from '@/types/platform';
import type { FileLocation } from '@/types/platform/storage';
import type { EndedSession } from '@/types/sleep';

import type { ExportContent } from './exportContent';
import type { ExportFileCleaner } from './exportFileCleaner';
import type { HistoryService } from '../history/historyService';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;

interface Dependencies extends Pick<PlatformServices, 'documentSharing' | 'fileStore'> {
  content: ExportContent;
  exportRepository: ExportRepository;
  fileCleaner: ExportFileCleaner;
  history: HistoryService;
  limitsStore: LimitsStore;
}

export interface ExportService extends ExportRepository, Pick<ExportContent, 'loadPreview'> {
  /** Writes the file and resolves when the share sheet has closed. */
  shareExport(request: ExportRequest): Promise<ExportOutcome>;
  dispose(): Promise<void>;
}

function getFileLocation({ format, range }: ExportRequest): FileLocation {
  const name = `moonwake-sleep-${range.firstDate}-to-${range.lastDate}.${format}`;
  return { directory: 'temporary', name };
}

export function createExportService(dependencies: Dependencies): ExportService {
  const { documentSharing, fileStore, content, fileCleaner, history, limitsStore } = dependencies;
  const enqueueWrite = pLimit(1);
  let isDisposed = false;

  async function writeFile(request: ExportRequest, sessions: EndedSession[]): Promise<void> {
    if (isDisposed) return;
    const location = getFileLocation(request);
    if (request.format === 'csv') return fileStore.write(location, content.buildCsv(sessions));
    return documentSharing.printToPdf(await content.buildReportHtml(sessions, request), location);
  }

  async function shareExport(request: ExportRequest): Promise<ExportOutcome> {
    if (!limitsStore.getState().limits.canExport) return 'locked';
    if (isRangeTooLong(request)) return 'rangeTooLong';
    const sessions = await history.listSessions(request.range);
    if (sessions.length === 0) return 'emptyRange';

    const location = getFileLocation(request);
    fileCleaner.cancelDeletion(location.name);
    try {
      await enqueueWrite(writeFile, request, sessions);
      if (isDisposed) return 'cancelled';
      await documentSharing.shareFile(location, MIME_TYPES[request.format]);
      return 'shared';
    } finally {
      fileCleaner.scheduleDeletion(location.name);
    }
  }

  return {
    findHistoryRange: dependencies.exportRepository.findHistoryRange,
    loadPreview: content.loadPreview,
    shareExport,
    async dispose() {
      isDisposed = true;
      fileCleaner.dispose();
      // Waits for a write in progress, so that erasing storage afterwards removes its file.
      await enqueueWrite(() => undefined);
    },
  };
}
