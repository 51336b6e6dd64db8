import {Children} from 'react';
import {View} from 'react-native';
import {useIsNarrowWindow} from '@components/layout/useIsNarrowWindow';
import {createStyles} from '@theme/index';

/**
 * Places buttons side by side, and stacks them when their labels do not fit.
 *
 * @param {{children: import('react').ReactNode}} props
 */
const ButtonRow = ({children}) => {
  const styles = useStyles();
  const buttons = Children.toArray(children);
  // Near-equal widths, except where that would force a second row.
  const minWidth = useIsNarrowWindow() ? 0 : `${94 / buttons.length}%`;

  return (
    <View style={styles.row}>
      {buttons.map(child => (
        <View key={child.key} style={[styles.cell, {minWidth}]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
}));

export default ButtonRow;
