import { File } from 'expo-file-system';

import { createDocumentSharing } from './documentSharing';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///printed.pdf' }) }));
jest.mock('expo-sharing', () => ({}));

function createFixture() {
  const printedFile = { exists: true, move: jest.fn(), delete: jest.fn() };
  jest
    .mocked(File)
    .mockImplementation((uri) => (uri === 'file:///printed.pdf' ? printedFile : { uri }));
  const sharing = createDocumentSharing({ getUri: async ({ name }) => `file:///${name}` });
  const printReport = () =>
    sharing.printToPdf('<p>Report</p>', { directory: 'temporary', name: 'report.pdf' });
  return { printedFile, printReport };
}

test('moves the printed file to the destination', async () => {
  const { printedFile, printReport } = createFixture();
  await printReport();
  expect(printedFile.move).toHaveBeenCalledWith({ uri: 'file:///report.pdf' }, { overwrite: true });
  expect(printedFile.delete).not.toHaveBeenCalled();
});

test('deletes the printed file when the move fails', async () => {
  const { printedFile, printReport } = createFixture();
  printedFile.move.mockRejectedValue(new Error('Disk full'));
  await expect(printReport()).rejects.toThrow('Disk full');
  expect(printedFile.delete).toHaveBeenCalledTimes(1);
});
