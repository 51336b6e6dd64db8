const DEFAULT_FREE_SPACE_BYTES = 8 * 1024 ** 3;

/**
 * Controls: `contents`, `writeFile`, `readUri`, `addTemporaryFile`,
 * `setDocumentDirectory`, `setFreeSpace`.
 *
 * @param {object} options
 * @param {(bytes: Uint8Array) => string | Promise<string>} options.hashBytes
 * @param {Map<string, Uint8Array>} [options.contents] Bytes by relative path.
 */
export const createFakeFiles = ({hashBytes, contents = new Map()}) => {
  const temporaryFiles = new Map();
  let documentUri = 'file:///documents/';
  let freeSpaceBytes = DEFAULT_FREE_SPACE_BYTES;

  const requireBytes = (bytes, name) => {
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${name}`);
    }
    return bytes;
  };

  return {
    getUri: path => documentUri + path,
    createDirectory: async () => {},
    listFiles: async directoryPath =>
      [...contents.keys()].filter(
        path => path.slice(0, path.lastIndexOf('/')) === directoryPath,
      ),
    getFileSize: async path => contents.get(path)?.length ?? null,
    hashFile: async path => hashBytes(requireBytes(contents.get(path), path)),
    deleteFile: async path => {
      await contents.delete(path);
    },
    getFreeSpace: async () => freeSpaceBytes,

    contents,
    writeFile: async (path, bytes) => {
      if (bytes.length > freeSpaceBytes) {
        throw new Error(`ENOSPC: no space left for ${path}`);
      }
      await contents.set(path, bytes);
    },
    readUri: async uri =>
      requireBytes(
        uri.startsWith(documentUri)
          ? contents.get(uri.slice(documentUri.length))
          : temporaryFiles.get(uri),
        uri,
      ),
    addTemporaryFile: (fileName, bytes) => {
      const uri = `file:///cache/${fileName}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    /** Moves every file, as an iOS update does, so earlier URIs stop resolving. */
    setDocumentDirectory: directory => {
      documentUri = `file://${directory}/`;
    },
    setFreeSpace: byteCount => {
      freeSpaceBytes = byteCount;
    },
  };
};
