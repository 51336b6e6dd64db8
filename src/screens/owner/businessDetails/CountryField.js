import {getCountries} from 'libphonenumber-js/max';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import SelectField from '@components/forms/SelectField';
import {useServices} from '@providers/ServicesProvider';
import {sortRegionOptions} from './regionOptions';

/** @param {{value: string}} props Other props reach the `SelectField`. */
const CountryField = props => {
  const {t} = useTranslation('settings');
  const {locale} = useServices();
  const options = useMemo(
    () =>
      sortRegionOptions(
        // Hermes has no Intl.DisplayNames, so the names are translations.
        getCountries().map(value => ({value, label: t(`countries.${value}`)})),
        [props.value, locale.getCountry()],
      ),
    [locale, props.value, t],
  );

  return <SelectField icon="earth" options={options} {...props} />;
};

export default CountryField;
