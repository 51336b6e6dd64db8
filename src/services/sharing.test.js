import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares a file, and treats a dismissal as success', async () => {
  await sharing.shareFile({
    uri: 'file:///caches/report.pdf',
    type: 'application/pdf',
    title: 'Report',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/report.pdf',
    type: 'application/pdf',
    title: 'Report',
    subject: 'Report',
    failOnCancel: false,
  });
});

it('shares text', async () => {
  await sharing.shareText({message: 'Code ABCD2345', title: 'Invite'});

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Code ABCD2345',
    title: 'Invite',
    subject: 'Invite',
    failOnCancel: false,
  });
});
