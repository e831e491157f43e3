import type { DocumentSharing } from '@/types/platform/sharing';

import type { FakeContext } from './fakeContext';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Records each shared file. There is no PDF printer here, so a "PDF" holds its HTML source. */
export interface FakeDocumentSharing extends DocumentSharing {
  sharedFiles: SharedFile[];
}

export function createFakeDocumentSharing({ fileStore }: FakeContext): FakeDocumentSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    printToPdf: (html, destination) => fileStore.write(destination, html),
    async shareFile(location, mimeType) {
      const text = new TextDecoder().decode(await fileStore.read(location));
      sharedFiles.push({ name: location.name, mimeType, text });
    },
  };
}
