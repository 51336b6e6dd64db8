/**
 * An in-memory `@dr.pogodin/react-native-fs` for adapter tests. `contents` maps
 * absolute paths to text. Like the library, it rejects for an absent path.
 */
export const createNativeFileSystem = () => {
  const contents = new Map();
  const listTree = path =>
    [...contents.keys()].filter(
      key => key === path || key.startsWith(`${path}/`),
    );
  const requirePath =
    operation =>
    async (path, ...rest) => {
      if (listTree(path).length === 0) {
        throw new Error(`ENOENT: ${path}`);
      }
      return operation(path, ...rest);
    };

  return {
    __esModule: true,
    contents,
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    exists: async path => listTree(path).length > 0,
    getFSInfo: async () => ({freeSpace: 5000, totalSpace: 9000}),
    hash: jest.fn(requirePath(() => 'ab12')),
    mkdir: jest.fn(async () => {}),
    readDir: requirePath(path =>
      listTree(path).map(key => {
        const [name, ...descendants] = key.slice(path.length + 1).split('/');
        return {name, isFile: () => descendants.length === 0};
      }),
    ),
    readFile: requirePath(path => contents.get(path)),
    stat: requirePath(path => ({size: contents.get(path).length})),
    unlink: requirePath(path =>
      listTree(path).forEach(key => contents.delete(key)),
    ),
    writeFile: async (path, text) => {
      contents.set(path, text);
    },
  };
};
