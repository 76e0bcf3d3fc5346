import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { commandFiles, getCommandDirectory } from '../../lib/platform/command-files';
import { deviceFiles } from '../../lib/platform/files';

// jest-expo backs expo-file-system with the package's own in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const shareCsv = (fileName: string) =>
  deviceFiles.shareText({ fileName, text: 'a,b', format: 'csv' });

function writeFile(file: File, text: string) {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

test('shares a CSV file with its name, content and types', async () => {
  await shareCsv('Hours.csv');
  expect([getSharedFile().name, getSharedFile().textSync(), shareAsync.mock.lastCall[1]]).toEqual([
    'Hours.csv',
    'a,b',
    { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ]);
});

test('shares the printed PDF under the export’s name', async () => {
  printToFileAsync.mockResolvedValue({
    uri: writeFile(new File(Paths.cache, 'Print', 'random.pdf'), '%PDF').uri,
  });
  await deviceFiles.sharePdf({
    fileName: 'Hours.pdf',
    html: '',
    page: { width: 595, height: 842, margin: 40 },
  });
  expect([getSharedFile().name, getSharedFile().textSync()]).toEqual(['Hours.pdf', '%PDF']);
});

test.each([
  ['the next export', () => shareCsv('Second.csv')],
  ['clearTemporaryFiles', () => deviceFiles.clearTemporaryFiles()],
])('%s deletes an earlier export', async (_name, performStep) => {
  await shareCsv('First.csv');
  const firstFile = getSharedFile();
  await performStep();
  expect(firstFile.exists).toBe(false);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a command file that is still being written is not listed', () => {
  writeFile(new File(getCommandDirectory(), 'complete.json'), '{}');
  writeFile(new File(getCommandDirectory(), 'partial.tmp'), '{');
  expect(commandFiles.listFiles()).toEqual([{ name: 'complete.json', text: '{}' }]);
});
