import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import Row from '@components/layout/Row';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

/** @param {{phase: 'before' | 'after', jobTitle?: string, children?: import('react').ReactNode}} props */
const CameraHeader = ({phase, jobTitle, children}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        label={t('actions.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" align="center">
          {t(`phase.${phase}`)}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={1}>
          {jobTitle}
        </Text>
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
};

const useStyles = createStyles(({spacing}) => ({
  header: {minHeight: 60, padding: spacing.xs},
  titles: {flex: 1},
  action: {width: TOUCH_TARGET_SIZE},
}));

export default CameraHeader;
