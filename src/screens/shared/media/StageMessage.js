import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import {createStyles, useTheme} from '@theme/index';

/**
 * Takes the place of a photo or video that cannot be shown.
 *
 * @param {{title: string, message?: string, icon?: string, onRetry?: () => void}} props Without `icon`, it shows progress.
 */
const StageMessage = ({title, message, icon, onRetry}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.container]}>
      {icon ? (
        <Icon name={icon} size={36} color="onMedia" />
      ) : (
        <ActivityIndicator size="large" color={colors.onMedia} />
      )}
      <Text variant="subheading" color="onMedia" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onMedia" align="center">
          {message}
        </Text>
      )}
      {onRetry && (
        <Button
          isCompact
          icon="refresh"
          label={t('actions.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 56,
  },
}));

export default StageMessage;
