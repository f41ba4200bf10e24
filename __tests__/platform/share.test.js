import {writeFile} from 'react-native-fs';
import Share from 'react-native-share';

import {files} from '../../src/platform/files';
import {share} from '../../src/platform/share';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const LINK = {
  title: 'Jazz',
  message: 'Join me',
  url: 'https://example.com/e/1',
};

test('writes a cache file with its byte order mark', async () => {
  const path = await files.writeCacheFile('list.csv', '\uFEFFZoë');

  expect(path).toBe('/cache/list.csv');
  expect(writeFile).toHaveBeenCalledWith(path, '\uFEFFZoë', 'utf8');
});

test('shares a file by its encoded URL', async () => {
  await share.shareFile({path: '/cache/Café list.csv', mimeType: 'text/csv'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Caf%C3%A9%20list.csv',
    type: 'text/csv',
  });
});

test('does not treat a dismissed share sheet as a failure', async () => {
  await share.shareLink(LINK);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    ...LINK,
    failOnCancel: false,
  });
});

test('rejects when the share sheet fails', async () => {
  const error = new Error('not_available');
  Share.open.mockRejectedValueOnce(error);

  await expect(share.shareLink(LINK)).rejects.toBe(error);
});
