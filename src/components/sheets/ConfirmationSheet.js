import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import {createStyles} from '@theme/index';
import Sheet from './Sheet';

/**
 * @typedef {object} ConfirmationProps
 * @property {string} [message]
 * @property {string} confirmLabel
 * @property {string} [cancelLabel]
 * @property {() => void} onConfirm
 * @property {() => void} onClose
 * @property {boolean} [isDestructive]
 * @property {boolean} [isBusy]
 * @property {string} [error]
 * @property {import('react').ReactNode} [children]
 */

/** @param {ConfirmationProps} props */
export const ConfirmationContent = ({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
  children,
}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <>
      {Boolean(message) && (
        <Text variant="input" color="textSecondary">
          {message}
        </Text>
      )}
      {children}
      {Boolean(error) && <Banner tone="danger" message={error} />}
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          variant="text"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onClose}
        />
      </View>
    </>
  );
};

/**
 * Stays open after `onConfirm`, so that it can show `isBusy` and `error`.
 *
 * @param {import('./Sheet').SheetProps & ConfirmationProps} props
 */
const ConfirmationSheet = ({isOpen, title, ...contentProps}) => (
  <Sheet isOpen={isOpen} title={title} onClose={contentProps.onClose}>
    <ConfirmationContent {...contentProps} />
  </Sheet>
);

const useStyles = createStyles(({spacing}) => ({
  actions: {gap: spacing.xs, marginTop: spacing.sm},
}));

export default ConfirmationSheet;
