import {View} from 'react-native';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

/**
 * The first row of a card on the Staff tab.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.leading
 * @param {string} props.title
 * @param {string} props.description
 * @param {import('react').ReactNode} props.badge Moves below a title that leaves no room.
 */
const PersonRow = ({leading, title, description, badge}) => {
  const styles = useStyles();

  return (
    <Row gap="md">
      {leading}
      <View style={styles.texts}>
        <Row style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        <Text color="textSecondary">{description}</Text>
      </View>
    </Row>
  );
};

const useStyles = createStyles(() => ({
  texts: {flex: 1, gap: 2},
  titleRow: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2},
  title: {flexShrink: 1},
}));

export default PersonRow;
