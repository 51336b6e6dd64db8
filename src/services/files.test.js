import * as fileSystem from '@dr.pogodin/react-native-fs';
import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../dev/testing/nativeFileSystem').createNativeFileSystem(),
);

afterEach(() => {
  fileSystem.contents.clear();
});

describe.each(PLATFORMS)('files on %s', platform => {
  selectPlatform(platform);

  it('excludes a created directory from backups', async () => {
    await files.createDirectory('media/user-1');

    expect(fileSystem.mkdir).toHaveBeenLastCalledWith(
      '/documents/media/user-1',
      {
        NSURLIsExcludedFromBackupKey: true,
      },
    );
  });

  it('hashes with SHA-256', async () => {
    fileSystem.contents.set('/documents/media/a.jpg', 'jpeg');

    await files.hashFile('media/a.jpg');

    expect(fileSystem.hash).toHaveBeenLastCalledWith(
      '/documents/media/a.jpg',
      'sha256',
    );
  });

  it('lists relative paths of files, without directories', async () => {
    fileSystem.contents.set('/documents/media/a.jpg', 'jpeg');
    fileSystem.contents.set('/documents/media/nested/b.jpg', 'jpeg');

    expect(await files.listFiles('media')).toEqual(['media/a.jpg']);
  });

  it('lists nothing for an absent directory', async () => {
    expect(await files.listFiles('media')).toEqual([]);
  });

  it('returns a null size for an absent file', async () => {
    expect(await files.getFileSize('media/a.jpg')).toBeNull();
  });

  it('deletes a file, and succeeds when it is already absent', async () => {
    fileSystem.contents.set('/documents/media/a.jpg', 'jpeg');

    await files.deleteFile('media/a.jpg');
    await files.deleteFile('media/a.jpg');

    expect(fileSystem.contents.size).toBe(0);
  });

  it('returns the free space in bytes', async () => {
    expect(await files.getFreeSpace()).toBe(5000);
  });

  it('finds a stored path after an update moves the document directory', async () => {
    const movedDirectory = jest.replaceProperty(
      fileSystem,
      'DocumentDirectoryPath',
      '/new container',
    );
    fileSystem.contents.set('/new container/media/a.jpg', 'jpeg');

    const result = [
      files.getUri('media/a.jpg'),
      await files.getFileSize('media/a.jpg'),
    ];
    movedDirectory.restore();

    expect(result).toEqual(['file:///new%20container/media/a.jpg', 4]);
  });
});
