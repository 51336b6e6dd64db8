import {screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/testing/builders';
import {renderComponent} from '../../../dev/testing/renderComponent';
import JobCard from './JobCard';

test('counts the items that the photo strip does not show', async () => {
  const job = buildJob({
    status: 'completed',
    beforeCount: 3,
    afterCount: 3,
    previewMedia: ['m1', 'm2', 'm3'].map(id => ({
      id,
      kind: 'photo',
      phase: 'after',
    })),
  });

  await renderComponent(<JobCard job={job} />);

  expect(
    screen.getByText('+4', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('shows the pending badge beside the status', async () => {
  await renderComponent(
    <JobCard job={buildJob({status: 'completed'})} isPending />,
  );

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('labels a job without an assignee', async () => {
  const job = buildJob({status: 'draft', assigneeId: null, assigneeName: null});

  await renderComponent(<JobCard job={job} />);

  expect(screen.getByText('Unassigned')).toBeOnTheScreen();
});
