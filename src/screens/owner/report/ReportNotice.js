import {useTranslation} from 'react-i18next';
import Banner from '@components/feedback/Banner';
import {createStyles} from '@theme/index';

/**
 * The most important thing that the owner should know before sending this version.
 *
 * @param {{report: import('@api/schema').Report, onGenerate: () => void}} props
 */
const ReportNotice = ({report, onGenerate}) => {
  const styles = useStyles();
  const {t} = useTranslation('proof');
  const isRevoked = !report.verificationUrl;

  if (isRevoked || report.isOutdated) {
    return (
      <Banner
        tone="warning"
        icon={isRevoked ? 'link-variant-off' : 'update'}
        message={t(isRevoked ? 'notice.revoked' : 'notice.outdated')}
        actionLabel={t('notice.generate')}
        onAction={onGenerate}
        style={styles.notice}
      />
    );
  }
  if (report.failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="shield-alert-outline"
        message={t('notice.failed', {count: report.failedCount})}
        style={styles.notice}
      />
    );
  }
  return null;
};

const useStyles = createStyles(({spacing}) => ({
  notice: {marginHorizontal: spacing.gutter, marginBottom: spacing.md},
}));

export default ReportNotice;
