import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import FormField from '@components/forms/FormField';
import SelectField from '@components/forms/SelectField';
import {useStaffOptions} from '../jobs/useStaffOptions';

/** @param {{isDisabled: boolean, isOptional: boolean}} props An assigned job cannot become a draft. */
const AssigneeField = ({isDisabled, isOptional}) => {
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
      hint={values.assigneeId || isDisabled ? undefined : t('editor.draftHint')}
      isOptional={isOptional}
      isDisabled={isDisabled}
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
