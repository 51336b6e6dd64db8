import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, ThemeScope, useTheme} from '@theme/index';

const ScreenSurface = ({isFullBleed, children}) => {
  const styles = useStyles();
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        !isFullBleed && {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </View>
  );
};

/**
 * The root of every screen. Scrolling content and `Footer` apply the bottom inset.
 *
 * @param {object} props
 * @param {'list' | 'detail'} [props.variant] In light mode, grey cards on white or white cards on grey.
 * @param {'dark'} [props.scheme] Overrides the user's theme, for the camera and media.
 * @param {boolean} [props.isFullBleed] Draws under the status bar.
 * @param {import('react').ReactNode} props.children
 */
const Screen = ({variant = 'list', scheme, isFullBleed, children}) => (
  <ThemeScope layer={variant} scheme={scheme}>
    <ScreenSurface isFullBleed={isFullBleed}>{children}</ScreenSurface>
  </ThemeScope>
);

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.screen},
}));

export default Screen;
