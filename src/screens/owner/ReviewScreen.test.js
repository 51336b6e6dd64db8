import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/interactions';
import {buildReviewEntry} from '../../../dev/testing/proofBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import ReviewScreen from './ReviewScreen';

const FLAGGED = buildReviewEntry();
const NO_MEDIA = {mediaId: null, mediaKind: null, mediaPhase: null};
const BLOCKER = buildReviewEntry({
  ...NO_MEDIA,
  kind: 'job_blocker',
  blockerReason: 'no_access',
  blockerNote: 'Gate is locked',
});
const SHIFT = buildReviewEntry({
  ...NO_MEDIA,
  kind: 'auto_closed_shift',
  shiftId: '00000000-0000-4000-8000-000000000009',
  shiftStartedAt: '2027-01-11T16:00:00Z',
});

const renderEntry = entry =>
  renderScreen(ReviewScreen, {state: {reviews: [entry]}});

test.each([
  ['Off-site', 'Taken 500 m from the job site.', FLAGGED],
  [
    'Fake location',
    /may not show where Maria was/,
    {...FLAGGED, reviewFlags: ['mock_location']},
  ],
  [
    'Wrong clock',
    /more than 5 minutes off/,
    {...FLAGGED, reviewFlags: ['off_site', 'clock_skew']},
  ],
  [
    'Late upload',
    /given to someone else/,
    {...FLAGGED, reviewFlags: ['uploaded_after_unassignment']},
  ],
  ['Integrity failed', /didn't match/, {...FLAGGED, kind: 'integrity_failure'}],
  ["Can't finish", '“Gate is locked”', BLOCKER],
  ['Auto-closed', /closed after 16 hours/, SHIFT],
])('explains "%s"', async (badge, explanation, entry) => {
  await renderEntry(entry);

  expect(await screen.findByText(badge)).toBeVisible();
  expect(screen.getByText(explanation)).toBeVisible();
});

test.each([
  [
    'Open photo',
    'MediaItem',
    FLAGGED,
    {jobId: FLAGGED.jobId, mediaId: FLAGGED.mediaId},
  ],
  ['Open job', 'JobDetail', BLOCKER, {jobId: BLOCKER.jobId}],
  ['Open shift', 'ShiftDetail', SHIFT, {shiftId: SHIFT.shiftId}],
])('"%s" opens %s', async (label, name, entry, params) => {
  const {getCurrentRoute} = await renderEntry(entry);

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({name, params});
});

test('shows the empty state after the last entry is marked', async () => {
  const {server} = await renderEntry(FLAGGED);

  await pressButton('Mark as reviewed');

  expect(await screen.findByText('Nothing to review')).toBeVisible();
  expect(server.state.reviewedIds).toEqual([FLAGGED.id]);
});

test('restores an entry on Undo', async () => {
  await renderEntry(FLAGGED);
  await pressButton('Mark as reviewed');

  await pressButton('Undo');

  expect(await screen.findByText('Patio clean-up')).toBeVisible();
});

test('keeps an entry that the server failed to mark', async () => {
  const {server} = await renderEntry(FLAGGED);
  server.failRoute('PUT /reviews/{id}', 500, 'internal_error');

  await pressButton('Mark as reviewed');

  expect(await screen.findByText(/wrong on our side/)).toBeVisible();
  expect(screen.getByText('Patio clean-up')).toBeVisible();
});

test('loads the list on Retry', async () => {
  const environment = createTestEnvironment({reviews: [FLAGGED]});
  environment.server.failRoute('GET /reviews', 500, 'internal_error');
  await renderScreen(ReviewScreen, environment);
  await screen.findByText("Couldn't load this");

  environment.server.restoreRoute('GET /reviews');
  await pressButton('Retry');

  expect(await screen.findByText('Patio clean-up')).toBeVisible();
});

test('offers an upgrade for entries past the history window', async () => {
  const {getCurrentRoute} = await renderScreen(ReviewScreen, {
    state: {hiddenReviewCount: 2},
  });

  await pressButton('Upgrade');

  expect(getCurrentRoute().name).toBe('Plan');
});
