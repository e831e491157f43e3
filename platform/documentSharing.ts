import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentSharing } from '@/types/platform/sharing';
import type { FileStore } from '@/types/platform/storage';

const MARGIN_PT = 40;
const A4_PORTRAIT: FilePrintOptions = {
  width: 595,
  height: 842,
  // iOS only. Android takes its margins from the document's `@page` rule.
  margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
  // Android would otherwise scale the text by the system font size.
  textZoom: 100,
};

export function createDocumentSharing(fileStore: FileStore): DocumentSharing {
  return {
    async printToPdf(html, destination) {
      const destinationFile = new File(await fileStore.getUri(destination));
      // expo-print writes to its own cache directory, which it never empties.
      const printedFile = new File((await printToFileAsync({ ...A4_PORTRAIT, html })).uri);
      try {
        await printedFile.move(destinationFile, { overwrite: true });
      } catch (error) {
        if (printedFile.exists) printedFile.delete();
        throw error;
      }
    },
    shareFile: async (location, mimeType) =>
      shareAsync(await fileStore.getUri(location), { mimeType }),
  };
}
