import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

/**
 * @typedef {object} FieldProps
 * @property {string} label Also the control's accessible name.
 * @property {string} [error] Replaces `hint`.
 * @property {string} [hint]
 * @property {boolean} [isOptional]
 * @property {object} [style]
 */

/**
 * The label above a control, and the error or hint below it.
 *
 * @param {FieldProps & {children: import('react').ReactNode}} props
 */
const FieldFrame = ({label, error, hint, isOptional, style, children}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <View style={[styles.frame, style]}>
      <Row>
        <Text variant="label" style={styles.text}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="footnote" color="textSecondary">
            {t('form.optional')}
          </Text>
        )}
      </Row>
      {children}
      {Boolean(error) && (
        <Row gap="xs" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="dangerText" />
          <Text
            role="alert"
            aria-live="polite"
            color="dangerText"
            style={styles.text}>
            {error}
          </Text>
        </Row>
      )}
      {!error && Boolean(hint) && (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStyles(() => ({
  frame: {gap: 6},
  error: {alignItems: 'flex-start'},
  text: {flex: 1},
}));

export default FieldFrame;
