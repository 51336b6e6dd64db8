import {useTranslation} from 'react-i18next';
import FormField from '@components/forms/FormField';
import {completionSchema} from '@domain/validation/jobRun';
import {useFieldActions} from '@hooks/useFieldActions';
import NoteFormSheet from './NoteFormSheet';

const INITIAL_VALUES = {note: ''};

/** @param {{job: import('@domain/jobRun').RunJob, isOpen: boolean, onClose: () => void}} props */
const CompletionSheet = ({job, ...sheetProps}) => {
  const {t} = useTranslation('run');
  const {completeJob} = useFieldActions();

  return (
    <NoteFormSheet
      title={t('completion.title')}
      message={t('completion.message')}
      confirmLabel={t('completion.confirm')}
      savedMessage={t('completion.saved')}
      schema={completionSchema}
      initialValues={INITIAL_VALUES}
      onSave={values => completeJob(job, values)}
      {...sheetProps}>
      <FormField
        isOptional
        multiline
        name="note"
        label={t('completion.note')}
        hint={t('completion.noteHint')}
      />
    </NoteFormSheet>
  );
};

export default CompletionSheet;
