import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {createFakeServices} from './services';

const PATH = 'media/photo.jpg';

const createServicesWithFile = async httpAdapter => {
  const services = createFakeServices({httpAdapter});
  await services.files.writeFile(PATH, Uint8Array.of(97, 98, 99));
  return services;
};

const uploadFile = ({transfers, files}, uri = files.getUri(PATH)) =>
  transfers.uploadFile({
    url: '/media',
    headers: {},
    fields: {metadata: '{}'},
    file: {uri, name: 'photo.jpg', type: 'image/jpeg'},
  });

test('hashes a file with SHA-256', async () => {
  const {files} = await createServicesWithFile();

  expect(await files.hashFile(PATH)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('uploads through the HTTP adapter and returns the body as text', async () => {
  const services = await createServicesWithFile(async ({data}) => ({
    status: 422,
    data: {byteCount: data.file.bytes.length},
  }));

  expect(await uploadFile(services)).toEqual({
    status: 422,
    body: '{"byteCount":3}',
  });
});

test('rejects an upload while offline', async () => {
  const services = await createServicesWithFile();
  services.connectivity.setConnected(false);

  await expect(uploadFile(services)).rejects.toThrow('Network Error');
});

test('rejects a URI from before the document directory moved', async () => {
  const services = await createServicesWithFile();
  const uri = services.files.getUri(PATH);
  services.files.setDocumentDirectory('/updated');

  await expect(uploadFile(services, uri)).rejects.toThrow('ENOENT');
});

test('saves a captured photo at the given path', async () => {
  const {CameraView, files} = createFakeServices();
  const ref = createRef();
  render(<CameraView ref={ref} onReady={() => {}} />);

  await ref.current.capturePhoto({path: PATH, stampText: 'stamp'});

  expect(await files.listFiles('media')).toEqual(['media/photo.jpg']);
});
