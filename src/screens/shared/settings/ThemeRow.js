import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Icon from '@components/base/Icon';
import ListRow from '@components/lists/ListRow';
import ActionSheet from '@components/sheets/ActionSheet';
import {THEME_PREFERENCES, useThemePreference} from '@theme/index';

const ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

const ThemeRow = () => {
  const {t} = useTranslation('settings');
  const {preference, setPreference} = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        label={t('theme.label')}
        value={t(`theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('theme.label')}
        actions={THEME_PREFERENCES.map(option => ({
          label: t(`theme.${option}`),
          icon: ICONS[option],
          'aria-selected': option === preference,
          trailing: option === preference && (
            <Icon name="check" color="primaryText" />
          ),
          onPress: () => setPreference(option),
        }))}
      />
    </>
  );
};

export default ThemeRow;
