import BottomSheet from '@gorhom/bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetBackground, SheetHandle} from '@components/sheets/SheetLayers';
import {ThemeScope} from '@theme/index';
import {CONTROLS_HEIGHT} from './MapControls';

/**
 * A sheet that leaves the map usable behind it.
 *
 * @param {import('@gorhom/bottom-sheet').BottomSheetProps} props
 */
const MapSheet = ({children, ...props}) => {
  const {top} = useSafeAreaInsets();

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + CONTROLS_HEIGHT}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}>
      <ThemeScope layer="sheet">{children}</ThemeScope>
    </BottomSheet>
  );
};

export default MapSheet;
