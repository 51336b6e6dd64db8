import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

/** @param {{user: import('@api/schema').User, onPress: () => void}} props */
const ProfileCard = ({user, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation('settings');

  return (
    <Card aria-label={`${t('profile.title')}: ${user.name}`} onPress={onPress}>
      <Row gap="md">
        <Avatar id={user.id} name={user.name} size={52} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {user.name}
          </Text>
          <Text color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon
          name="chevron-right"
          size={20}
          color="textSecondary"
          style={styles.chevron}
        />
      </Row>
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  texts: {flex: 1},
  chevron: {marginRight: -spacing.xs},
}));

export default ProfileCard;
