import {View} from 'react-native';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import Row from '@components/layout/Row';
import {useIsNarrowWindow} from '@components/layout/useIsNarrowWindow';
import {createStyles} from '@theme/index';

/** @param {{id: string, name: string, detail?: string, badge?: import('react').ReactElement}} props */
const PersonSummary = ({id, name, detail, badge}) => {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  return (
    <Row gap="md">
      <Avatar id={id} name={name} size={48} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(detail) && <Text color="textSecondary">{detail}</Text>}
        {isNarrow && badge && <Row style={styles.badge}>{badge}</Row>}
      </View>
      {!isNarrow && badge}
    </Row>
  );
};

const useStyles = createStyles(({spacing}) => ({
  texts: {flex: 1},
  badge: {marginTop: spacing.xs},
}));

export default PersonSummary;
