import {useTranslation} from 'react-i18next';
import {getThumbnailProps} from '@components/media/MediaGallery';
import MediaThumbnail from '@components/media/MediaThumbnail';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useFieldActions} from '@hooks/useFieldActions';

/** @param {{job: import('@domain/jobRun').RunJob, media?: import('@domain/jobRun').RunMedia, onClose: () => void}} props */
const MediaDeletionSheet = ({job, media, onClose}) => {
  const {t} = useTranslation('run');
  const {deleteMedia} = useFieldActions();

  const handleConfirm = async () => {
    if (await deleteMedia(job, media)) {
      onClose();
    }
  };

  return media ? (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t(`deletion.title.${media.kind}`)}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}>
      <MediaThumbnail {...getThumbnailProps(media)} size={120} />
    </ConfirmationSheet>
  ) : null;
};

export default MediaDeletionSheet;
