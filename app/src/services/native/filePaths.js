import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

// react-native-fs strips the scheme but does not decode percent escapes.
export const convertUriToPath = uri =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;

/** Removes a file, or a directory recursively. An absent `path` is not an error. */
export const removePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Creates the parent directory and clears `path`: iOS does not overwrite on copy or move. */
export const prepareDestination = async path => {
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await removePath(path);
};
