/** The part of the `files` service that the store uses, over a Map. */
export const createMemoryFiles = () => {
  const contents = new Map();
  return {
    contents,
    async importFile(sourceUri, name) {
      contents.set(name, await (await fetch(sourceUri)).arrayBuffer());
    },
    getUri: async name => (contents.has(name) ? `memory:${name}` : null),
    removeFile: async name => contents.delete(name),
    async removeDirectory(directory) {
      [...contents.keys()]
        .filter(name => name.startsWith(`${directory}/`))
        .forEach(name => contents.delete(name));
    },
    clearCache: async () => {},
    getUploadPart: async (name, mimeType) =>
      new Blob([contents.get(name)], { type: mimeType }),
    async download({ url, headers, name }) {
      const response = await fetch(url, { headers });
      const content = await response.arrayBuffer();
      if (response.status === 200) {
        contents.set(name, content);
      }
      return { status: response.status };
    },
  };
};
