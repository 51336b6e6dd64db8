import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';
import {useEffect, useId, useSyncExternalStore} from 'react';
import {View} from 'react-native';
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
    <View aria-modal={isTopmost} style={styles.container}>
      {children}
    </View>
  );
};

/** @param {import('@gorhom/bottom-sheet').BottomSheetBackdropProps} props */
export const SheetBackdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

/** Replaces the library's background, which has an untranslated accessible name. */
export const SheetBackground = ({style}) => (
  <View style={[style, useStyles().background]} />
);

/** Replaces the library's handle, which has an untranslated accessible name. */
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
