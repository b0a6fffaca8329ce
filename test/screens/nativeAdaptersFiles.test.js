import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createFiles } from '../../app/src/services/native/files.js';
import { createShare } from '../../app/src/services/native/share.js';

const mockContentByPath = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  // As on iOS, a copy or move fails if the destination exists.
  const copyFile = async (source, destination) => {
    if (mockContentByPath.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    mockContentByPath.set(destination, mockContentByPath.get(source));
  };
  const listPathsAt = path =>
    [...mockContentByPath.keys()].filter(
      key => key === path || key.startsWith(`${path}/`),
    );
  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    copyFile,
    downloadFile: jest.fn(),
    exists: async path => listPathsAt(path).length > 0,
    mkdir: async () => {},
    moveFile: async (source, destination) => {
      await copyFile(source, destination);
      mockContentByPath.delete(source);
    },
    readFile: async path => mockContentByPath.get(path),
    unlink: async path =>
      listPathsAt(path).forEach(key => mockContentByPath.delete(key)),
    writeFile: async (path, content, encoding) =>
      mockContentByPath.set(path, Buffer.from(content, encoding).toString()),
  };
});

const PHOTO_REQUEST = { url: 'https://api.test/photo', name: 'photo.jpg' };

const files = createFiles();
const listFiles = () => Object.fromEntries(mockContentByPath);

const stubDownload = getResult =>
  downloadFile.mockImplementation(options => {
    mockContentByPath.set(options.toFile, 'response body');
    return { promise: getResult(options) };
  });

beforeEach(() => mockContentByPath.clear());

describe('files', () => {
  test('a 200 response replaces the existing file', async () => {
    mockContentByPath.set('/documents/photo.jpg', 'previous');
    stubDownload(async () => ({ statusCode: 200 }));
    await files.download(PHOTO_REQUEST);
    expect(listFiles()).toEqual({ '/documents/photo.jpg': 'response body' });
  });

  test('two concurrent downloads of one file both succeed', async () => {
    stubDownload(async () => ({ statusCode: 200 }));
    const results = await Promise.all([
      files.download(PHOTO_REQUEST),
      files.download(PHOTO_REQUEST),
    ]);
    expect(results).toEqual([{ status: 200 }, { status: 200 }]);
  });

  test('a 404 response leaves no file', async () => {
    stubDownload(async () => ({ statusCode: 404 }));
    expect(await files.download(PHOTO_REQUEST)).toEqual({ status: 404 });
    expect(listFiles()).toEqual({});
  });

  test('a network failure leaves no partial file', async () => {
    stubDownload(() => Promise.reject(new Error('timeout')));
    await expect(files.download(PHOTO_REQUEST)).rejects.toThrow('timeout');
    expect(listFiles()).toEqual({});
  });

  test('an interrupted resumable download rejects', async () => {
    stubDownload(options => new Promise(() => options.resumable()));
    await expect(files.download(PHOTO_REQUEST)).rejects.toThrow('interrupted');
  });

  test('reads back a file whose name needs percent-encoding', async () => {
    const uri = await files.writeCacheFile('Ride #2 100%.gpx', '<gpx/>');
    expect(await files.readText(uri)).toBe('<gpx/>');
  });
});

describe('share', () => {
  test('clearCache removes a shared document and its copy', async () => {
    const uri = await files.writeCacheFile('export', 'archive');
    await createShare().shareFile({ uri, filename: 'hoofspoor.zip' });
    await files.clearCache();
    expect(listFiles()).toEqual({});
  });

  test('decodes a data uri into a cache file', async () => {
    await createShare().shareFile({
      uri: 'data:image/png;base64,bWVkYWw=',
      filename: 'medal.png',
    });
    expect(listFiles()).toEqual({ '/cache/share-sheet/medal.png': 'medal' });
  });

  test('shares a document from the cache under the given filename', async () => {
    mockContentByPath.set('/documents/1.pdf', 'invoice');
    await createShare().shareFile({
      uri: 'file:///documents/1.pdf',
      filename: 'Invoice 2027/01.pdf',
    });
    expect(Share.open.mock.lastCall[0].url).toBe(
      'file:///cache/share-sheet/Invoice%202027-01.pdf',
    );
  });
});
