import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Chip from '@components/buttons/Chip';
import Row from '@components/layout/Row';
import {formatRelativeDay} from '@utils/formatDate';

/**
 * The active filters. Pressing one removes it.
 *
 * @param {{
 *   filter: import('@api/jobs').JobFilter,
 *   staff: import('@api/schema').StaffMember[],
 *   onChange: (filter: import('@api/jobs').JobFilter) => void,
 * }} props
 */
const FilterChips = ({filter, staff, onChange}) => {
  const {t} = useTranslation('jobs');
  const {status, assigneeId, from, to} = filter;
  const labels = {
    status: status && t(`common:jobStatus.${status}`),
    assigneeId: staff.find(({id}) => id === assigneeId)?.name,
    from: from && t('filter.fromDate', {date: formatRelativeDay(from)}),
    to: to && t('filter.toDate', {date: formatRelativeDay(to)}),
  };

  return (
    <Row style={styles.chips}>
      {Object.entries(labels)
        .filter(([, label]) => label)
        .map(([field, label]) => (
          <Chip
            key={field}
            label={label}
            aria-label={t('filter.remove', {name: label})}
            isSelected
            trailingIcon="close"
            onPress={() => onChange({...filter, [field]: undefined})}
          />
        ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  chips: {flexWrap: 'wrap', rowGap: 0, marginVertical: -4},
});

export default FilterChips;
