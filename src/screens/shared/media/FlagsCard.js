import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import StatusBadge from '@components/display/StatusBadge';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';
import {getFirstName} from '@utils/formatPerson';
import {formatDistance} from '@utils/formatQuantity';

/**
 * Each review flag, in the words of the review list.
 *
 * @param {{item: import('@api/schema').Media}} props
 */
const FlagsCard = ({item}) => {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const values = {
    distance: formatDistance(item.distanceM),
    accuracy: formatDistance(Math.ceil(item.accuracyM)),
    name: getFirstName(item.takenByName),
  };

  return (
    <Card isDivided>
      {item.reviewFlags.map(flag => (
        <View key={flag} accessible style={styles.flag}>
          <Row>
            <StatusBadge
              tone="flag"
              icon="flag-outline"
              label={t(`proof:review.flags.${flag}.label`)}
            />
          </Row>
          <Text>
            {t(`proof:review.flags.${flag}.explanation`, values)}
            {flag === 'off_site' && ` ${t('flagAccuracy', values)}`}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStyles(() => ({flag: {gap: 6, paddingVertical: 10}}));

export default FlagsCard;
