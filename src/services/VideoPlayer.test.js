import {fireEvent, render, screen} from '@testing-library/react-native';
import VideoPlayer from './VideoPlayer';

jest.mock('react-native-video', () => 'Video');

const URI = 'https://api.example.com/files/1?signature=secret';

it('plays the whole frame, so that the band is not cropped', () => {
  render(<VideoPlayer uri={URI} onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: {uri: URI},
    controls: true,
    resizeMode: 'contain',
  });
});

it.each([
  [
    'ios',
    {code: -1100, localizedDescription: URI},
    'video playback failed with code -1100',
  ],
  [
    'android',
    {errorCode: '22004', errorString: URI},
    'video playback failed with code 22004',
  ],
])('reports an %s error without the signed URL', (_, error, message) => {
  const onError = jest.fn();
  render(<VideoPlayer uri={URI} onError={onError} />);

  fireEvent(screen.root, 'error', {error});

  expect(onError).toHaveBeenCalledWith(new Error(message));
});
