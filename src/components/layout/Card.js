import {Children, Fragment} from 'react';
import {View} from 'react-native';
import Touchable from '@components/base/Touchable';
import {createStyles} from '@theme/index';
import Divider from './Divider';

const insertDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/**
 * @param {import('react-native').ViewProps & {isDivided?: boolean, onPress?: () => void}} props
 *   `isDivided` draws a line between children, for `ListRow` and `ValueRow`.
 */
const Card = ({isDivided, style, children, ...props}) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.card, isDivided && styles.divided, style]}
      {...props}>
      {isDivided ? insertDividers(children) : children}
    </Container>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  divided: {gap: 0, paddingVertical: spacing.xs},
}));

export default Card;
