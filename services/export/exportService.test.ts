import { buildSleepSession } from '@/dev/testing/builders';
import { launchTestApp, type TestApp } from '@/dev/testing/testApp';
import { FREE_LIMITS, PREMIUM_LIMITS } from '@/domain/entitlement/limits';
import type { ExportRequest } from '@/types/export';

const RANGE = { firstDate: '2025-03-01', lastDate: '2025-03-10' };
let app: TestApp;

const shareExport = (overrides: Partial<ExportRequest> = {}) =>
  app.exporter.shareExport({ format: 'pdf', range: RANGE, patientName: '', ...overrides });
const addSession = (overrides: Parameters<typeof buildSleepSession>[0]) =>
  app.history.addSession(buildSleepSession(overrides), []);
const getSharedFile = () => app.platform.documentSharing.sharedFiles[0];
const listTemporaryFiles = () => app.platform.fileStore.list('temporary');

beforeEach(async () => {
  app = await launchTestApp();
  app.entitlement.store.setState({ limits: PREMIUM_LIMITS });
  await addSession({ id: 'night', sourceName: '<b>Ring</b>' });
});

test('shares a CSV with one row per finished session in the range', async () => {
  await addSession({ start: '2025-03-05T14:00Z', end: '2025-03-05T14:30Z' });
  await addSession({ start: '2025-03-06T14:00Z', end: '2025-03-06T14:10Z' });
  await addSession({ start: '2025-02-27T23:00Z', end: '2025-02-28T07:00Z' });

  await shareExport({ format: 'csv' });

  const [, ...rows] = getSharedFile().text.split('\r\n');
  expect(rows.map((row) => row.split(',')[0])).toEqual(['2025-03-05', '2025-03-10']);
});

test('separates the English column names with semicolons for a German user', async () => {
  await app.profile.updateProfile({ language: 'de' });

  await shareExport({ format: 'csv' });

  expect(getSharedFile().text).toContain('sleep_date;start_local;');
});

test('names the file after its range', async () => {
  await shareExport();

  expect(getSharedFile()).toMatchObject({
    name: 'moonwake-sleep-2025-03-01-to-2025-03-10.pdf',
    mimeType: 'application/pdf',
  });
});

test('escapes markup in the name and in a source', async () => {
  await shareExport({ patientName: '<u>Ana</u> & Co' });

  expect(getSharedFile().text).toContain('&#60;u&#62;Ana&#60;/u&#62; &#38; Co');
  expect(getSharedFile().text).toContain('&#60;b&#62;Ring&#60;/b&#62;');
});

test('a report of only naps says why it has no averages', async () => {
  await app.history.deleteSession('night');
  await addSession({ start: '2025-03-05T14:00Z', end: '2025-03-05T14:30Z' });

  await shareExport();

  expect(getSharedFile().text).toContain('This period has only naps or incomplete nights');
  expect(getSharedFile().text).not.toMatch(/NaN|undefined|Infinity/);
});

test('refuses a free user', async () => {
  app.entitlement.store.setState({ limits: FREE_LIMITS });

  expect(await shareExport()).toBe('locked');
});

test.each([
  ['emptyRange', { firstDate: '2025-01-01', lastDate: '2025-01-31' }],
  ['rangeTooLong', { firstDate: '2020-01-01', lastDate: '2025-03-10' }],
])('reports %s without writing a file', async (expected, range) => {
  expect(await shareExport({ range })).toBe(expected);
  expect(await listTemporaryFiles()).toEqual([]);
});

test('removes the file ten minutes after the share sheet closes', async () => {
  await shareExport();
  await app.advanceTo('23:09');
  expect(await listTemporaryFiles()).toHaveLength(1);

  await app.advanceTo('23:10');

  expect(await listTemporaryFiles()).toEqual([]);
});

test('keeps the file while the user is in the receiving app and just after', async () => {
  await shareExport();
  await app.platform.setInForeground(false);
  await app.advanceTo('23:30');
  await app.platform.setInForeground(true);
  await app.advanceTo('23:39');

  expect(await listTemporaryFiles()).toHaveLength(1);
});

test('removes the file after the share sheet fails', async () => {
  jest.spyOn(app.platform.documentSharing, 'shareFile').mockRejectedValue(new Error('No sheet.'));
  await expect(shareExport()).rejects.toThrow('No sheet.');

  await app.advanceTo('23:10');

  expect(await listTemporaryFiles()).toEqual([]);
});

test('writes no file once disposed', async () => {
  const outcome = shareExport();

  await app.exporter.dispose();

  expect(await outcome).toBe('cancelled');
  expect(await listTemporaryFiles()).toEqual([]);
});

test('has no history range without a finished session', async () => {
  await app.history.deleteSession('night');

  expect(await app.exporter.findHistoryRange()).toBeNull();
});
