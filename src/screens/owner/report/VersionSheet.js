import {useTranslation} from 'react-i18next';
import Icon from '@components/base/Icon';
import ActionSheet from '@components/sheets/ActionSheet';
import {formatDateTime} from '@utils/formatDate';

/**
 * @param {object} props
 * @param {import('@api/schema').Report[]} props.reports Newest first.
 * @param {string} props.selectedId
 * @param {(reportId: string) => void} props.onSelect
 * @param {() => void} props.onGenerate
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 */
const VersionSheet = ({
  reports,
  selectedId,
  onSelect,
  onGenerate,
  ...sheetProps
}) => {
  const {t} = useTranslation('proof');

  const buildAction = report => ({
    icon: 'file-document-outline',
    label: t('report.version', {version: report.version}),
    description: [
      formatDateTime(report.createdAt),
      report.emailedAt && t('versions.emailed'),
      !report.verificationUrl && t('versions.revoked'),
    ]
      .filter(Boolean)
      .join(' · '),
    trailing: report.id === selectedId && (
      <Icon name="check" size={22} color="primaryText" />
    ),
    'aria-selected': report.id === selectedId,
    onPress: () => onSelect(report.id),
  });

  return (
    <ActionSheet
      {...sheetProps}
      title={t('versions.title')}
      actions={[
        {
          icon: 'plus',
          label: t('versions.generate'),
          description: t('versions.generateHint'),
          onPress: onGenerate,
        },
        ...reports.map(buildAction),
      ]}
    />
  );
};

export default VersionSheet;
