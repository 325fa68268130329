import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileService } from './file.service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

test('sharing text again replaces the earlier file', async () => {
  await fileService.shareText('log.csv', 'first export');

  await fileService.shareText('log.csv', 'second');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
  expect(options.mimeType).toBe('text/csv');
});

test('a report is printed on A4 and shared under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('1f3a.pdf', '%PDF') });

  await fileService.sharePdf('report.pdf', '<p>');

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ html: '<p>', width: 595, height: 842 }]);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/report\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a picked file has a size although the picker reports none', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeCacheFile('picked', '{}'), size: null }],
  });

  expect((await fileService.pickFile()).size).toBe(2);
});

test('a cancelled pick gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFile()).toBeNull();
});
