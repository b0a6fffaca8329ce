import {
  CachesDirectoryPath,
  copyFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
} from './filePaths.js';

export const SHARE_DIRECTORY = `${CachesDirectoryPath}/share-sheet`;

// Android shares files from the cache only, under the name they have on disk.
const copyToShareDirectory = async (uri, filename) => {
  const path = `${SHARE_DIRECTORY}/${filename.replace(/\//g, '-')}`;
  await prepareDestination(path);
  if (uri.startsWith('data:')) {
    await writeFile(path, uri.slice(uri.indexOf(',') + 1), 'base64');
  } else {
    await copyFile(convertUriToPath(uri), path);
  }
  return convertPathToUri(path);
};

export const createShare = () => ({
  async shareFile({ uri, mimeType, filename, title }) {
    const url = await copyToShareDirectory(uri, filename);
    await Share.open({ url, type: mimeType, title, failOnCancel: false });
  },

  async shareText({ message, title }) {
    await Share.open({ message, title, failOnCancel: false });
  },
});
