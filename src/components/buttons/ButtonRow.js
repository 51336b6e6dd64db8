import {Children} from 'react';
import {View} from 'react-native';
import {createStyles} from '@theme/index';

/**
 * Places buttons side by side, and stacks them when their labels do not fit.
 *
 * @param {{children: import('react').ReactNode}} props
 */
const ButtonRow = ({children}) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '38%', maxWidth: '100%'},
}));

export default ButtonRow;
