import {useTranslation} from 'react-i18next';
import {useUpdateBusinessMutation} from '@api/account';
import FormField from '@components/forms/FormField';
import SelectField from '@components/forms/SelectField';
import SectionHeading from '@components/layout/SectionHeading';
import {businessSchema} from '@domain/validation/accounts';
import {useEditorForm} from '@hooks/useEditorForm';
import {useProfile} from '@hooks/useProfile';
import AccountForm from '@screens/shared/account/AccountForm';
import {formatPhone} from '@utils/formatPerson';
import CountryField from './businessDetails/CountryField';
import LogoCard from './businessDetails/LogoCard';
import TimeZoneField from './businessDetails/TimeZoneField';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const BusinessDetailsScreen = () => {
  const {t} = useTranslation('settings');
  const {business} = useProfile();
  const [updateBusiness] = useUpdateBusinessMutation();

  const {formik, linkInput, discardSheet} = useEditorForm({
    initialValues: {
      name: business.name,
      email: business.email ?? '',
      phone: formatPhone(business.phone ?? ''),
      address: business.address ?? '',
      country: business.country,
      timeZone: business.timeZone,
      weekStart: business.weekStart,
    },
    validationSchema: businessSchema,
    successMessage: t('business.saved'),
    onSubmit: fields => updateBusiness(fields).unwrap(),
  });

  return (
    <AccountForm formik={formik} title={t('business.title')}>
      <LogoCard />
      <FormField
        {...linkInput('name', 'email')}
        type="name"
        autoComplete="organization"
        label={t('auth:fields.businessName')}
      />
      <FormField
        {...linkInput('email', 'phone')}
        type="email"
        label={t('auth:fields.email')}
        hint={t('business.emailHint')}
        isOptional
      />
      <FormField
        {...linkInput('phone', 'address')}
        type="phone"
        label={t('auth:fields.phone')}
        isOptional
      />
      <FormField
        {...linkInput('address')}
        autoComplete="street-address"
        label={t('business.address')}
        isOptional
      />
      <SectionHeading title={t('business.region')} />
      <FormField
        name="country"
        as={CountryField}
        label={t('business.country')}
        hint={t('business.countryHint')}
      />
      <FormField
        name="timeZone"
        as={TimeZoneField}
        label={t('business.timeZone')}
        hint={t('business.timeZoneHint')}
      />
      <FormField
        name="weekStart"
        as={SelectField}
        icon="calendar-week-begin-outline"
        label={t('business.weekStart')}
        options={ISO_WEEKDAYS.map(value => ({
          value,
          label: t(`weekdays.${value}`),
        }))}
      />
      {discardSheet}
    </AccountForm>
  );
};

export default BusinessDetailsScreen;
