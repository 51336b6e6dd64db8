import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import FormField from '@components/forms/FormField';
import SelectField from '@components/forms/SelectField';
import {useStaffOptions} from '../jobs/useStaffOptions';

/** @param {{isOptional: boolean}} props An assigned job cannot become a draft. */
const AssigneeField = ({isOptional}) => {
  const {t} = useTranslation('jobs');
  const {values, setValues} = useFormikContext();
  const {options, ...sheetProps} = useStaffOptions();
  const emptyOption = {
    value: null,
    label: t('editor.noAssignee'),
    icon: 'account-clock-outline',
  };

  return (
    <FormField
      name="assigneeId"
      as={SelectField}
      label={t('fields.assignee')}
      icon="account-hard-hat-outline"
      hint={values.assigneeId ? undefined : t('editor.draftHint')}
      isOptional={isOptional}
      valueLabel={values.assigneeName ?? undefined}
      options={
        isOptional && values.assigneeId ? [emptyOption, ...options] : options
      }
      onChange={(assigneeId, {label}) =>
        setValues({...values, assigneeId, assigneeName: assigneeId && label})
      }
      sheetProps={sheetProps}
    />
  );
};

export default AssigneeField;
