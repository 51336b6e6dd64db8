import {addHours} from 'date-fns/addHours';
import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveShiftMutation} from '@api/shifts';
import {useGetStaffMemberQuery} from '@api/staff';
import FormField from '@components/forms/FormField';
import FormScreen from '@components/forms/FormScreen';
import SubmitButton from '@components/forms/SubmitButton';
import Card from '@components/layout/Card';
import ValueRow from '@components/lists/ValueRow';
import {countMinutes} from '@domain/businessTime';
import {shiftSchema} from '@domain/validation/shift';
import {useEditorForm} from '@hooks/useEditorForm';
import PersonSummary from '@screens/shared/hours/PersonSummary';
import TimeZoneNote from '@screens/shared/hours/TimeZoneNote';
import {useShiftFormat} from '@screens/shared/hours/useShiftFormat';
import {formatDuration} from '@utils/formatQuantity';
import BusinessTimeField from './BusinessTimeField';

const TYPICAL_SHIFT_HOURS = 8;

/** Only an end that nobody chose is replaced by the suggestion. */
const findSuggestedEnd = shift =>
  shift && (!shift.endedAt || shift.flags.includes('auto_closed'))
    ? shift.suggestedEndAt
    : null;

const buildInitialValues = shift => {
  const endedAt = findSuggestedEnd(shift) ?? shift?.endedAt;
  return {
    startedAt: shift ? new Date(shift.startedAt) : null,
    endedAt: endedAt ? new Date(endedAt) : null,
    reason: '',
  };
};

/** @param {{title: string, userId: string, shift?: import('@api/schema').ShiftDetail}} props Adds a shift when `shift` is omitted. */
const ShiftForm = ({title, userId, shift}) => {
  const {t} = useTranslation('shifts');
  const {formatShiftRange} = useShiftFormat();
  const name = useGetStaffMemberQuery(userId).data?.name ?? shift?.userName;
  const [saveShift] = useSaveShiftMutation();
  const [initialValues] = useState(() => buildInitialValues(shift));

  const {formik, discardSheet} = useEditorForm({
    initialValues,
    validationSchema: shiftSchema,
    successMessage: t(shift ? 'editor.corrected' : 'editor.added'),
    onSubmit: ({startedAt, endedAt, reason}) =>
      saveShift({
        userId,
        shiftId: shift?.id,
        startedAt: startedAt.toISOString(),
        endedAt: endedAt.toISOString(),
        reason,
      }).unwrap(),
  });
  const {startedAt, endedAt} = formik.values;
  const isEndSuggested =
    endedAt?.getTime() === Date.parse(findSuggestedEnd(shift));
  const defaultStart = addHours(new Date(), -TYPICAL_SHIFT_HOURS);
  const defaultEnd = addHours(startedAt ?? defaultStart, TYPICAL_SHIFT_HOURS);

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          <SubmitButton
            label={t(shift ? 'editor.saveCorrection' : 'editor.saveAddition')}
          />
        }>
        {name && (
          <PersonSummary
            id={userId}
            name={name}
            detail={
              shift &&
              t('editor.recorded', {
                range: formatShiftRange(shift.startedAt, shift.endedAt),
              })
            }
          />
        )}
        <FormField
          name="startedAt"
          as={BusinessTimeField}
          label={t('shift.start')}
          defaultValue={defaultStart}
        />
        <FormField
          name="endedAt"
          as={BusinessTimeField}
          label={t('shift.end')}
          hint={isEndSuggested ? t('editor.suggestedEnd') : undefined}
          defaultValue={new Date(Math.min(defaultEnd, new Date()))}
        />
        {startedAt && endedAt > startedAt && (
          <Card isDivided>
            <ValueRow
              label={t('shift.duration')}
              value={formatDuration(countMinutes(startedAt, endedAt))}
            />
          </Card>
        )}
        <FormField
          name="reason"
          multiline
          label={t('editor.reason')}
          placeholder={t(
            shift ? 'editor.correctionExample' : 'editor.additionExample',
          )}
          hint={t('editor.reasonHint')}
        />
        <TimeZoneNote />
        {discardSheet}
      </FormScreen>
    </FormikProvider>
  );
};

export default ShiftForm;
