import LocalMediaSheet from './LocalMediaSheet';
import MediaDeletionSheet from './MediaDeletionSheet';

/** @param {{job: import('@domain/jobRun').RunJob, runMedia: ReturnType<import('./useRunMedia').useRunMedia>}} props */
const RunMediaSheets = ({job, runMedia}) => {
  const {localMedia, mediaToDelete, canDelete, requestDeletion, closeSheets} =
    runMedia;

  return (
    <>
      <LocalMediaSheet
        media={localMedia}
        onClose={closeSheets}
        onDelete={
          localMedia && canDelete(localMedia)
            ? () => requestDeletion(localMedia)
            : undefined
        }
      />
      <MediaDeletionSheet
        job={job}
        media={mediaToDelete}
        onClose={closeSheets}
      />
    </>
  );
};

export default RunMediaSheets;
