import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Chip from '@components/buttons/Chip';
import FieldFrame from '@components/forms/FieldFrame';
import FormField from '@components/forms/FormField';
import Row from '@components/layout/Row';
import {BLOCKER_REASONS, blockerSchema} from '@domain/validation/jobRun';
import {useFieldActions} from '@hooks/useFieldActions';
import NoteFormSheet from './NoteFormSheet';

const INITIAL_VALUES = {reason: '', note: ''};

const ReasonField = ({value, onChange, ...frameProps}) => {
  const {t} = useTranslation('run');

  return (
    <FieldFrame {...frameProps}>
      <Row style={styles.reasons}>
        {BLOCKER_REASONS.map(reason => (
          <Chip
            key={reason}
            label={t(`blocker.reasons.${reason}`)}
            icon={reason === value ? 'check' : undefined}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

/** @param {{job: import('@domain/jobRun').RunJob, isOpen: boolean, onClose: () => void}} props */
const BlockerSheet = ({job, ...sheetProps}) => {
  const {t} = useTranslation('run');
  const {reportBlocker} = useFieldActions();

  return (
    <NoteFormSheet
      title={t('blocker.title')}
      message={t('blocker.message')}
      confirmLabel={t('blocker.confirm')}
      savedMessage={t('blocker.saved')}
      schema={blockerSchema}
      initialValues={INITIAL_VALUES}
      onSave={values => reportBlocker(job, values)}
      {...sheetProps}>
      <FormField name="reason" as={ReasonField} label={t('blocker.reason')} />
      <FormField isOptional multiline name="note" label={t('blocker.note')} />
    </NoteFormSheet>
  );
};

const styles = StyleSheet.create({reasons: {flexWrap: 'wrap', rowGap: 0}});

export default BlockerSheet;
