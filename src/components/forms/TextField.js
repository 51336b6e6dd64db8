import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import TextInput from '@components/base/TextInput';
import IconButton from '@components/buttons/IconButton';
import {createStyles} from '@theme/index';
import FieldFrame from './FieldFrame';
import {useControlStyle} from './useControlStyle';

const VERBATIM_PROPS = {autoCapitalize: 'none', autoCorrect: false};

const PROPS_BY_TYPE = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  password: {...VERBATIM_PROPS, autoComplete: 'current-password'},
};

/**
 * @param {import('./FieldFrame').FieldProps & import('react-native').TextInputProps & {
 *   type?: keyof typeof PROPS_BY_TYPE,
 *   icon?: string,
 *   trailing?: import('react').ReactNode,
 * }} props `type` presets the keyboard and autofill. Other props, and `ref`, reach the input.
 */
const TextField = ({
  label,
  error,
  hint,
  isOptional,
  style,
  type = 'text',
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const controlStyle = useControlStyle({
    isFocused,
    hasError: Boolean(error),
    isDisabled: inputProps.editable === false,
  });

  return (
    <FieldFrame {...{label, error, hint, isOptional, style}}>
      <View style={controlStyle}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          secureTextEntry={type === 'password' && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...PROPS_BY_TYPE[type]}
          {...inputProps}
        />
        {type === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
            )}
            size={20}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
};

const useStyles = createStyles(({spacing}) => ({
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  reveal: {marginRight: -spacing.sm},
}));

export default TextField;
