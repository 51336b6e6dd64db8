import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useProfile} from '@hooks/useProfile';
import {useServices} from '@providers/ServicesProvider';

const THUMBNAIL_STATUSES = {
  pending: 'pending',
  uploading: 'uploading',
  uploaded: 'verified',
  failed: 'upload_failed',
};

/**
 * Shows, opens and deletes a job's media, whether it is on the phone or on the
 * server. `RunMediaSheets` renders the sheets that this opens.
 *
 * @param {import('@domain/jobRun').RunJob} job
 */
export const useRunMedia = job => {
  const navigation = useNavigation();
  const {files} = useServices();
  const userId = useProfile().user.id;
  const [sheet, setSheet] = useState({});

  // `uri` and `status` are what `getThumbnailProps` reads.
  const items = job.media.map(media => ({
    ...media,
    uri:
      media.path && media.kind === 'photo'
        ? files.getUri(media.path)
        : media.thumbnailUrl,
    status:
      media.uploadState === 'uploaded' && media.integrityStatus
        ? media.integrityStatus
        : THUMBNAIL_STATUSES[media.uploadState],
  }));

  return {
    items,
    listItems: phase => items.filter(item => item.phase === phase),
    localMedia: items.find(({id, path}) => id === sheet.localMediaId && path),
    mediaToDelete: items.find(({id}) => id === sheet.deletionMediaId),
    canDelete: ({path, takenBy}) =>
      job.status === 'in_progress' && (Boolean(path) || takenBy === userId),
    openMedia: ({id, uploadState}) =>
      uploadState === 'uploaded'
        ? navigation.navigate('MediaItem', {jobId: job.id, mediaId: id})
        : setSheet({localMediaId: id}),
    requestDeletion: ({id}) => setSheet({deletionMediaId: id}),
    closeSheets: () => setSheet({}),
  };
};
