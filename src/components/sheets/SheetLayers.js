import {useBottomSheet} from '@gorhom/bottom-sheet';
import {useEffect, useId, useSyncExternalStore} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStyles} from '@theme/index';

let mountedSheetIds = [];
const listeners = new Set();

const setMountedSheetIds = ids => {
  mountedSheetIds = ids;
  listeners.forEach(listener => listener());
};

const subscribeToSheets = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** TalkBack ignores `aria-modal`, so each covered layer hides itself. */
const getAndroidVisibility = isTopmost =>
  isTopmost ? 'auto' : 'no-hide-descendants';

/** Holds the screens, which every sheet covers. */
export const SheetUnderlay = ({children}) => {
  const styles = useStyles();
  const isTopmost = useSyncExternalStore(
    subscribeToSheets,
    () => mountedSheetIds.length === 0,
  );

  return (
    <View
      // A flattened view would be created on opening, which reparents every screen.
      collapsable={false}
      importantForAccessibility={getAndroidVisibility(isTopmost)}
      style={styles.underlay}>
      {children}
    </View>
  );
};

/** Hides everything below the topmost sheet from screen readers. */
export const SheetContainer = ({children}) => {
  const styles = useStyles();
  const id = useId();
  const isTopmost = useSyncExternalStore(
    subscribeToSheets,
    () => mountedSheetIds.at(-1) === id,
  );

  useEffect(() => {
    setMountedSheetIds([...mountedSheetIds, id]);
    return () => setMountedSheetIds(mountedSheetIds.filter(it => it !== id));
  }, [id]);

  return (
    <View
      collapsable={false}
      aria-modal={isTopmost}
      importantForAccessibility={getAndroidVisibility(isTopmost)}
      style={styles.container}>
      {children}
    </View>
  );
};

// The next three components replace the library's, whose accessible names and
// hints are not translated.

/** @param {import('@gorhom/bottom-sheet').BottomSheetBackdropProps} props */
export const SheetBackdrop = ({animatedIndex}) => {
  const styles = useStyles();
  const {close} = useBottomSheet();
  // The index runs from -1 when closed to 0 when open.
  const fade = useAnimatedStyle(() => ({opacity: animatedIndex.value + 1}));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        tabIndex={-1}
        testID="sheet-backdrop"
        // A press that is meant to hide the keyboard must not discard the typed text.
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
        style={styles.backdrop}
      />
    </Animated.View>
  );
};

export const SheetBackground = ({style}) => (
  <View style={[style, useStyles().background]} />
);

export const SheetHandle = () => {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
};

const useStyles = createStyles(({colors, radii, shadow, spacing}) => ({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  underlay: {flex: 1},
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  background: {
    ...shadow,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  handle: {alignItems: 'center', padding: spacing.sm},
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
}));
