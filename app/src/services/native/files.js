import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  removePath,
} from './filePaths.js';
import { SHARE_DIRECTORY } from './share.js';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const CACHE_DIRECTORY = `${CachesDirectoryPath}/documents`;

const getDocumentPath = name => `${DocumentDirectoryPath}/${name}`;
const getCachePath = name => `${CACHE_DIRECTORY}/${name}`;

const requestFile = ({ url, headers, path }) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted, resumable download calls this and never settles.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(resolve, reject);
  });

// Two downloads of one file must not interleave their remove and move calls.
const replaceMutex = new Mutex();

const replaceFile = (sourcePath, destinationPath) =>
  replaceMutex.runExclusive(async () => {
    await prepareDestination(destinationPath);
    await moveFile(sourcePath, destinationPath);
  });

// Writes to a temporary file first, so that `path` never holds a partial download.
const downloadAtomically = async ({ url, headers, path }) => {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.download`;
  try {
    const { statusCode } = await requestFile({
      url,
      headers,
      path: temporaryPath,
    });
    if (statusCode === 200) {
      await replaceFile(temporaryPath, path);
    }
    return statusCode;
  } finally {
    await removePath(temporaryPath);
  }
};

export const createFiles = () => ({
  async importFile(sourceUri, name) {
    const path = getDocumentPath(name);
    await prepareDestination(path);
    await copyFile(convertUriToPath(sourceUri), path);
  },

  async getUri(name) {
    const path = getDocumentPath(name);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  removeFile: name => removePath(getDocumentPath(name)),

  removeDirectory: name => removePath(getDocumentPath(name)),

  getUploadPart: async (name, mimeType) => ({
    uri: convertPathToUri(getDocumentPath(name)),
    name: name.split('/').pop(),
    type: mimeType,
  }),

  async download({ url, headers, name }) {
    const path = getDocumentPath(name);
    return { status: await downloadAtomically({ url, headers, path }) };
  },

  async downloadToCache({ url, headers, name }) {
    const path = getCachePath(name);
    const status = await downloadAtomically({ url, headers, path });
    return { status, uri: status === 200 ? convertPathToUri(path) : null };
  },

  async writeCacheFile(name, text) {
    const path = getCachePath(name);
    await prepareDestination(path);
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },

  /** Removes cached documents, such as an export, and the share sheet's copies. */
  async clearCache() {
    await removePath(CACHE_DIRECTORY);
    await removePath(SHARE_DIRECTORY);
  },

  readText: uri => readFile(convertUriToPath(uri), 'utf8'),
});
