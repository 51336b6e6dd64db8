import {useTranslation} from 'react-i18next';
import Icon from '@components/base/Icon';
import TextInput from '@components/base/TextInput';
import IconButton from '@components/buttons/IconButton';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

/**
 * @param {import('react-native').TextInputProps & {label?: string}} props
 *   `label` is the accessible name and the placeholder.
 */
const SearchBar = ({label, value, onChangeText, style, ...inputProps}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const name = label ?? t('actions.search');

  return (
    <Row style={[styles.bar, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={name}
        placeholder={name}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  bar: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
}));

export default SearchBar;
