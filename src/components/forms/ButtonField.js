import {useTranslation} from 'react-i18next';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles} from '@theme/index';
import FieldFrame from './FieldFrame';
import {useControlStyle} from './useControlStyle';

/**
 * A field that shows its value and opens an editor when pressed.
 *
 * @param {import('./FieldFrame').FieldProps & {
 *   text?: string,
 *   placeholder?: string,
 *   icon?: string,
 *   isDisabled?: boolean,
 *   onPress: () => void,
 * }} props
 */
const ButtonField = ({
  text,
  placeholder,
  icon,
  isDisabled,
  onPress,
  ...frameProps
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {label, error} = frameProps;
  const controlStyle = useControlStyle({hasError: Boolean(error), isDisabled});

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={isDisabled}
        onPress={onPress}
        style={controlStyle}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text
          variant="input"
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.text}>
          {text || (placeholder ?? t('form.choose'))}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
};

const useStyles = createStyles(() => ({text: {flex: 1}}));

export default ButtonField;
