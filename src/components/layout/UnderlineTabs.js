import {View} from 'react-native';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

/**
 * @param {object} props
 * @param {Array<{value: string, label: string}>} props.tabs
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {boolean} [props.isInsideGutter] Extends over the gutters of scrolling content.
 */
const UnderlineTabs = ({tabs, value, onChange, isInsideGutter}) => {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.tabs, isInsideGutter && styles.bleed]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              variant={isSelected ? 'label' : 'tab'}
              color={isSelected ? 'primaryText' : 'text'}
              align="center">
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  tabs: {flexDirection: 'row'},
  bleed: {marginHorizontal: -spacing.gutter},
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: {borderBottomColor: colors.primaryText},
}));

export default UnderlineTabs;
