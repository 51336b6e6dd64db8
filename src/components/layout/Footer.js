import {View} from 'react-native';
import {createStyles, spacing} from '@theme/index';
import {useBottomInset} from './useBottomInset';

/**
 * The bar that pins a screen's main actions below its content.
 *
 * @param {{children: import('react').ReactNode}} props
 */
const Footer = ({children}) => {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);

  return <View style={[styles.footer, {paddingBottom}]}>{children}</View>;
};

const useStyles = createStyles(({colors}) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.raised,
  },
}));

export default Footer;
