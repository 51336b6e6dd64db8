import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles} from '@theme/index';

/**
 * @param {object} props
 * @param {Array<{value: string, label: string, icon: string}>} props.tabs
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange Also called for the selected tab.
 */
const TabBar = ({tabs, value, onChange}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}>
            <Icon name={tab.icon} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
}));

export default TabBar;
