import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import {createStyles} from '@theme/index';

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {'stack' | 'tab'} [props.variant] `stack` has a back button and `tab` a large title.
 * @param {import('react').ReactNode} [props.children] Actions at the trailing edge.
 */
const ScreenHeader = ({title, subtitle, variant = 'stack', children}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTab = variant === 'tab';

  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  tabHeader: {
    minHeight: 64,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1, marginRight: spacing.sm},
}));

export default ScreenHeader;
