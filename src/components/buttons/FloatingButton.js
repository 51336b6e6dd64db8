import {useBottomInset} from '@components/layout/useBottomInset';
import {createStyles, spacing} from '@theme/index';
import Button from './Button';

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

/** @param {{label: string, icon?: string, onPress: () => void}} props */
const FloatingButton = ({icon = 'plus', ...props}) => {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;

  return <Button icon={icon} style={[styles.button, {bottom}]} {...props} />;
};

const useStyles = createStyles(({radii, shadow}) => ({
  button: {
    ...shadow,
    position: 'absolute',
    right: spacing.gutter,
    minHeight: 52,
    paddingRight: 20,
    borderRadius: radii.pill,
  },
}));

export default FloatingButton;
