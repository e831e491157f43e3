import type { DocumentSharing } from '@/types/platform/sharing';
import { createStore, type StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Records each shared file. There is no PDF printer here, so a "PDF" holds its HTML source. */
export interface FakeDocumentSharing extends DocumentSharing {
  sharedFiles: SharedFile[];
  /** The file that the browser's share sheet presents. */
  sheetState: StoreApi<{ file: SharedFile | null }>;
}

export function createFakeDocumentSharing({ fileStore }: FakeContext): FakeDocumentSharing {
  const sharedFiles: SharedFile[] = [];
  const sheetState = createStore<{ file: SharedFile | null }>(() => ({ file: null }));
  return {
    sharedFiles,
    sheetState,
    printToPdf: (html, destination) => fileStore.write(destination, html),
    async shareFile(location, mimeType) {
      // `ignoreBOM` keeps the byte order mark in the text.
      const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
      const text = decoder.decode(await fileStore.read(location));
      const file = { name: location.name, mimeType, text };
      sharedFiles.push(file);
      sheetState.setState({ file });
    },
  };
}
