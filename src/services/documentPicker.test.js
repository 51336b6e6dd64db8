import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([
    {uri: 'content://media/1', name: 'My "logo".png', type: 'image/png'},
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///caches/logo.png'},
  ]);
});

describe.each(PLATFORMS)('document picker on %s', platform => {
  selectPlatform(platform);

  it('offers PNG and JPEG files', async () => {
    await documentPicker.pickImage();

    expect(pick).toHaveBeenLastCalledWith({
      type: {
        ios: ['public.png', 'public.jpeg'],
        android: ['image/png', 'image/jpeg'],
      }[platform],
    });
  });

  it('returns a copy in the cache directory', async () => {
    expect(await documentPicker.pickImage()).toEqual({
      uri: 'file:///caches/logo.png',
      name: 'My-logo-.png',
      type: 'image/png',
    });
    expect(keepLocalCopy).toHaveBeenLastCalledWith({
      files: [{uri: 'content://media/1', fileName: 'My-logo-.png'}],
      destination: 'cachesDirectory',
    });
  });

  it('returns null when cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickImage()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'disk full'},
    ]);

    await expect(documentPicker.pickImage()).rejects.toThrow(
      'keepLocalCopy failed: disk full',
    );
  });
});
