import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import Row from '@components/layout/Row';
import {createStyles, spacing, ThemeScope} from '@theme/index';
import {subscribeToBackButton} from './backButton';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './SheetLayers';
import {useWindowInsets} from './WindowInsets';

const LIST_SNAP_POINTS = ['88%'];
const ANIMATION = {duration: 220};

const SheetContent = ({title, onClose, hasList, isClosing, children}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const paddingBottom = useWindowInsets().bottom + spacing.lg;

  const dialog = (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      // A second tap during the closing animation must not repeat an action.
      onStartShouldSetResponderCapture={isClosing}
      style={[styles.dialog, hasList ? styles.fill : {paddingBottom}]}>
      <Row style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="close"
          size={22}
          color="textSecondary"
          label={t('actions.close')}
          onPress={onClose}
        />
      </Row>
      {children}
    </View>
  );

  return hasList ? (
    dialog
  ) : (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      {dialog}
    </BottomSheetScrollView>
  );
};

// Each opening mounts a new modal. After this component unmounts, the library
// keeps the last content on screen until the closing animation ends.
const OpenSheet = ({hasWheel, ...contentProps}) => {
  const {onClose, hasList} = contentProps;
  const insets = useWindowInsets();
  const modalRef = useRef(null);
  const isMounted = useRef(true);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMounted.current = false;
      Keyboard.dismiss();
      modal.dismiss();
    };
  }, []);

  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => subscribeToBackButton(() => handleBackPress()), []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      enableContentPanningGesture={!hasWheel}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => isMounted.current && onClose()}>
      <ThemeScope layer="sheet">
        <SheetContent {...contentProps} isClosing={() => !isMounted.current} />
      </ThemeScope>
    </BottomSheetModal>
  );
};

/**
 * @typedef {object} SheetProps
 * @property {boolean} isOpen
 * @property {() => void} onClose Must set `isOpen` to false.
 * @property {string} title
 */

/**
 * A modal bottom sheet that fits its content and scrolls beyond the screen's
 * height. The content renders in `UiProviders`, outside the contexts of the
 * screen, such as navigation and Formik. Props reach it one render late, so the
 * state of a text input must live inside the content.
 *
 * @param {SheetProps & {hasList?: boolean, hasWheel?: boolean, children: import('react').ReactNode}} props
 *   `hasList` gives a fixed height for a `BottomSheetFlatList`. `hasWheel` leaves vertical drags to a picker.
 */
const Sheet = ({isOpen, ...props}) =>
  isOpen ? <OpenSheet {...props} /> : null;

const useStyles = createStyles(() => ({
  dialog: {gap: spacing.md, paddingHorizontal: spacing.gutter},
  header: {marginRight: -10, marginBottom: -spacing.sm},
  fill: {flex: 1},
}));

export default Sheet;
