import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import DateTimeField from '@components/forms/DateTimeField';
import PickerField from '@components/forms/PickerField';
import Row from '@components/layout/Row';
import Sheet from '@components/sheets/Sheet';

const STATUSES = ['draft', 'assigned', 'in_progress', 'completed', 'cancelled'];

const FilterForm = ({filter, staff, onApply}) => {
  const {t} = useTranslation('jobs');
  const [draft, setDraft] = useState(filter);
  const isRangeReversed = draft.from > draft.to;
  const setField = (name, value) =>
    setDraft({...draft, [name]: value || undefined});

  const renderDateField = (name, error) => (
    <View style={styles.column}>
      <DateTimeField
        label={t(`filter.${name}`)}
        mode="date"
        icon={null}
        placeholder={t('filter.anyDate')}
        isClearable
        error={error}
        value={draft[name] ? parseISO(draft[name]) : null}
        onChange={date => setField(name, date && format(date, 'yyyy-MM-dd'))}
      />
    </View>
  );

  return (
    <>
      <PickerField
        label={t('filter.status')}
        options={[
          {value: '', label: t('filter.anyStatus')},
          ...STATUSES.map(value => ({
            value,
            label: t(`common:jobStatus.${value}`),
          })),
        ]}
        value={draft.status ?? ''}
        onChange={status => setField('status', status)}
      />
      <PickerField
        label={t('fields.assignee')}
        options={[
          {value: '', label: t('filter.anyone')},
          ...staff.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={draft.assigneeId ?? ''}
        onChange={assigneeId => setField('assigneeId', assigneeId)}
      />
      <Row gap="md" style={styles.dates}>
        {renderDateField('from')}
        {renderDateField(
          'to',
          isRangeReversed ? t('filter.reversedDates') : undefined,
        )}
      </Row>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common:actions.clear')}
          onPress={() => onApply({})}
        />
        <Button
          label={t('filter.apply')}
          isDisabled={isRangeReversed}
          onPress={() => onApply(draft)}
        />
      </ButtonRow>
    </>
  );
};

/**
 * @param {{
 *   isOpen: boolean,
 *   onClose: () => void,
 *   filter: import('@api/jobs').JobFilter,
 *   staff: import('@api/schema').StaffMember[],
 *   onChange: (filter: import('@api/jobs').JobFilter) => void,
 * }} props
 */
const FilterSheet = ({isOpen, onClose, filter, staff, onChange}) => {
  const {t} = useTranslation('jobs');

  const handleApply = nextFilter => {
    onClose();
    onChange(nextFilter);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filter.title')} hasWheel>
      <FilterForm filter={filter} staff={staff} onApply={handleApply} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  dates: {alignItems: 'flex-start', marginBottom: 8},
  column: {flex: 1},
});

export default FilterSheet;
