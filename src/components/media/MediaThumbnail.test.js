import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/services';
import {renderComponent} from '../../../dev/testing/renderComponent';
import MediaThumbnail from './MediaThumbnail';

const getImage = () => screen.getByTestId('media-thumbnail-image');

const renderResignedThumbnail = async mediaId => {
  await renderComponent(
    <MediaThumbnail mediaId={mediaId} uri="/files/a?s=1" />,
  );
  fireEvent(getImage(), 'load');
  screen.rerender(<MediaThumbnail mediaId={mediaId} uri="/files/a?s=2" />);
};

test('keeps the loaded image when the signed URL changes', async () => {
  await renderResignedThumbnail('m1');

  expect(getImage()).toHaveProp('source', {
    uri: 'https://api.fieldseal.test/files/a?s=1',
  });
});

test('uses the current URL when the loaded one expires', async () => {
  await renderResignedThumbnail('m2');

  fireEvent(getImage(), 'error');

  expect(getImage()).toHaveProp('source', {
    uri: 'https://api.fieldseal.test/files/a?s=2',
  });
});

test('changes the image when a recycled view gets another media id', async () => {
  await renderResignedThumbnail('m3');

  screen.rerender(<MediaThumbnail mediaId="m4" uri="file:///b.jpg" />);

  expect(getImage()).toHaveProp('source', {uri: 'file:///b.jpg'});
});

test('includes every state in the accessible name', async () => {
  await renderComponent(
    <MediaThumbnail mediaId="m5" kind="video" status="failed" isFlagged />,
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Video, Flagged for review, Integrity failed',
  );
});

test('loads an image that failed offline again on reconnect', async () => {
  const services = createFakeServices();
  services.connectivity.setConnected(false);
  await renderComponent(
    <MediaThumbnail mediaId="m6" uri="/files/a?s=1" />,
    services,
  );
  fireEvent(getImage(), 'error');

  act(() => services.connectivity.setConnected(true));

  expect(getImage()).toBeOnTheScreen();
});
