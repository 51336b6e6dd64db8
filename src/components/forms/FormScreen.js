import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {createStyles} from '@theme/index';
import {useFocusedInputScroll} from './useFocusedInputScroll';

/**
 * A screen whose fields scroll, and whose footer stays above the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title] Draws a stack header.
 * @param {import('react').ReactNode} [props.header] Replaces the stack header.
 * @param {import('react').ReactNode} [props.footer]
 * @param {'list' | 'detail'} [props.variant]
 * @param {import('react').ReactNode} props.children
 */
const FormScreen = ({title, header, footer, variant, children}) => {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  // The frame starts below the shift banner while that is shown.
  const frame = useSafeAreaFrame();

  return (
    <Screen variant={variant}>
      {header ?? (title !== undefined && <ScreenHeader title={title} />)}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.y}
        style={styles.body}>
        <ScrollContent {...scrollProps} contentContainerStyle={styles.fields}>
          {children}
        </ScrollContent>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </Screen>
  );
};

const useStyles = createStyles(({spacing}) => ({
  body: {flex: 1},
  fields: {gap: spacing.lg, paddingTop: spacing.sm},
}));

export default FormScreen;
