import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import {createStyles} from '@theme/index';
import Sheet from './Sheet';

/**
 * @param {import('./Sheet').SheetProps & {
 *   message?: string,
 *   confirmLabel: string,
 *   cancelLabel?: string,
 *   onConfirm: () => void,
 *   isDestructive?: boolean,
 *   isBusy?: boolean,
 *   error?: string,
 *   children?: import('react').ReactNode,
 * }} props The sheet stays open after `onConfirm`, so that it can show `isBusy` and `error`.
 */
const ConfirmationSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  error,
  children,
  ...sheetProps
}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <Sheet {...sheetProps}>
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
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
};

const useStyles = createStyles(({spacing}) => ({
  actions: {gap: spacing.xs, marginTop: spacing.sm},
}));

export default ConfirmationSheet;
