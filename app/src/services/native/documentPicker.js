import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

const selectDocument = async () => {
  try {
    // GPX has no MIME type that file providers agree on, so nothing is filtered.
    const [document] = await pick({ type: [types.allFiles] });
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

// A picked uri can be a content:// uri or a file that is still in cloud storage.
const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  return copy.localUri;
};

export const createDocumentPicker = () => ({
  async pickDocument() {
    const document = await selectDocument();
    if (!document) {
      return null;
    }
    return {
      uri: await copyToCache(document.uri),
      name: document.name,
      sizeBytes: document.size,
    };
  },
});
