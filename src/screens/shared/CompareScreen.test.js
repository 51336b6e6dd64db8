import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildJob, buildMedia} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import CompareScreen from './CompareScreen';

const renderComparison = async (phases, openedIndex = 0) => {
  const job = buildJob();
  const media = phases.map(phase => buildMedia({jobId: job.id, phase}));
  await renderScreen(CompareScreen, {
    state: {jobs: [job], media},
    params: {jobId: job.id, mediaId: media[openedIndex].id},
  });
  return media;
};

const listSelectedNames = async () =>
  (await screen.findAllByRole('radio', {checked: true})).map(
    ({props}) => props.accessibilityLabel,
  );

test('pairs the opened item with the same position in the other phase', async () => {
  await renderComparison(['before', 'before', 'before', 'after', 'after'], 4);

  expect(await listSelectedNames()).toEqual(['Before 2 of 3', 'After 2 of 2']);
});

test('uses the last item when the other phase has fewer', async () => {
  await renderComparison(['before', 'before', 'after'], 1);

  expect(await listSelectedNames()).toEqual(['Before 2 of 2', 'After 1 of 1']);
});

test('shows the item that is chosen', async () => {
  const media = await renderComparison(['before', 'after', 'after']);

  fireEvent.press(await screen.findByRole('radio', {name: 'After 2 of 2'}));

  const image = within(screen.getByTestId('comparison-after')).getByTestId(
    'media-original',
  );
  expect(image.props.source.uri).toContain(media[2].remoteUrl);
});

test('lets a screen reader move the divider', async () => {
  await renderComparison(['before', 'after']);
  const slider = await screen.findByRole('slider');

  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(slider).toHaveAccessibilityValue({now: 60, text: '60% before'});
});

test('explains that both phases are needed', async () => {
  await renderComparison(['before']);

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
