const openCache = () => caches.open('documents');

/** The document directory, in the browser's Cache Storage. */
export const files = {
  async moveFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    URL.revokeObjectURL(sourceUri);
  },

  async readFile(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },

  async removeFile(path) {
    await (await openCache()).delete(`/${path}`);
  },

  async listFileNames(directory) {
    const requests = await (await openCache()).keys();
    return requests
      .filter(({ url }) => url.includes(`/${directory}/`))
      .map(({ url }) => url.split('/').at(-1));
  },
};
