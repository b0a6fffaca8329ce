import { createStore, del, get, keys, set } from 'idb-keyval';

const fileStore = createStore('preview.files', 'documents');
const objectUrlsByName = new Map();

export const readBlob = async uri => (await fetch(uri)).blob();

export const listStoredFiles = () => keys(fileStore);

const writeFile = async (name, blob) => {
  await set(name, blob, fileStore);
  objectUrlsByName.delete(name);
};

const removeFile = async name => {
  await del(name, fileStore);
  objectUrlsByName.delete(name);
};

const downloadBlob = async ({ url, headers }) => {
  const response = await fetch(url, { headers, cache: 'no-store' });
  const { status } = response;
  return { status, blob: status === 200 ? await response.blob() : null };
};

/** The `files` service: Documents is IndexedDB, the cache is object URLs. */
export const files = {
  importFile: async (sourceUri, name) =>
    writeFile(name, await readBlob(sourceUri)),
  getUri: async name => {
    const blob = await get(name, fileStore);
    if (blob && !objectUrlsByName.has(name)) {
      objectUrlsByName.set(name, URL.createObjectURL(blob));
    }
    return blob ? objectUrlsByName.get(name) : null;
  },
  removeFile,
  removeDirectory: async directoryName => {
    const names = await keys(fileStore);
    await Promise.all(
      names
        .filter(name => name.startsWith(`${directoryName}/`))
        .map(removeFile),
    );
  },
  getUploadPart: async (name, mimeType) => {
    const blob = await get(name, fileStore);
    if (!blob) {
      throw new Error(`file "${name}" does not exist`);
    }
    return new File([blob], name.split('/').at(-1), { type: mimeType });
  },
  download: async ({ url, headers, name }) => {
    const { status, blob } = await downloadBlob({ url, headers });
    if (blob) {
      await writeFile(name, blob);
    }
    return { status };
  },
  downloadToCache: async ({ url, headers }) => {
    const { status, blob } = await downloadBlob({ url, headers });
    return { status, uri: blob && URL.createObjectURL(blob) };
  },
  writeCacheFile: async (name, text) =>
    URL.createObjectURL(new File([text], name)),
  // Cache files are object URLs, which are never stored.
  clearCache: async () => {},
  readText: async uri => (await readBlob(uri)).text(),
};
