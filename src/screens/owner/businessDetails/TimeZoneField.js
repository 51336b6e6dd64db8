import {useMemo} from 'react';
import {useGetTimeZonesQuery} from '@api/account';
import {getErrorMessage} from '@api/errorMessages';
import SelectField from '@components/forms/SelectField';
import {formatUtcOffset} from '@domain/stampText';
import {useServices} from '@providers/ServicesProvider';
import {sortRegionOptions} from './regionOptions';

/** `Los Angeles, America` for `America/Los_Angeles`. */
const formatTimeZone = name =>
  name.replace(/_/g, ' ').split('/').reverse().join(', ');

/** @param {{value: string}} props Other props reach the `SelectField`. */
const TimeZoneField = props => {
  const {locale} = useServices();
  const {data, error, isFetching, refetch} = useGetTimeZonesQuery();
  const options = useMemo(
    () =>
      sortRegionOptions(
        (data?.items ?? []).map(({name, utcOffsetMinutes}) => ({
          value: name,
          label: formatTimeZone(name),
          description: formatUtcOffset(utcOffsetMinutes),
        })),
        [props.value, locale.getTimeZone()],
      ),
    [data, locale, props.value],
  );

  return (
    <SelectField
      icon="clock-outline"
      options={options}
      valueLabel={formatTimeZone(props.value)}
      sheetProps={
        data
          ? undefined
          : {
              isLoading: isFetching,
              error: error && getErrorMessage(error),
              onRetry: refetch,
            }
      }
      {...props}
    />
  );
};

export default TimeZoneField;
