import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { i18n } from '@/i18n';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakeDocumentSharing, SharedFile } from '../fakes/fakeDocumentSharing';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function isReport(file: SharedFile): boolean {
  return file.mimeType === 'application/pdf';
}

function createFileUrl(file: SharedFile): string {
  const type = `${isReport(file) ? 'text/html' : 'text/plain'};charset=utf-8`;
  return URL.createObjectURL(new Blob([file.text], { type }));
}

function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');
  link.href = createFileUrl(file);
  link.download = isReport(file) ? `${file.name}.html` : file.name;
  link.click();
}

/** Stands in for the system's share sheet. It is mounted outside the app's providers. */
export function BrowserShareSheet({
  documentSharing: { sheetState },
}: {
  documentSharing: FakeDocumentSharing;
}): ReactNode {
  const { file } = useStore(sheetState);
  if (file === null) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <BottomSheet title="Share sheet" onClose={() => sheetState.setState({ file: null })}>
          <ListRow
            icon="document-outline"
            title={file.name}
            subtitle={
              isReport(file)
                ? 'HTML in this preview. Open and print it for the PDF.'
                : file.mimeType
            }
          />
          <Button label="Open" onPress={() => window.open(createFileUrl(file))} />
          <Button variant="secondary" label="Download" onPress={() => downloadFile(file)} />
        </BottomSheet>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}
