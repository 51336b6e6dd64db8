import {View} from 'react-native';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import {createStyles} from '@theme/index';

/** @param {{title: string, children: import('react').ReactNode}} props */
const SettingsGroup = ({title, children}) => {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <Text
        role="heading"
        variant="caption"
        color="textSecondary"
        style={styles.title}>
        {title}
      </Text>
      <Card isDivided>{children}</Card>
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  group: {gap: spacing.xs},
  title: {marginLeft: spacing.xs},
}));

export default SettingsGroup;
