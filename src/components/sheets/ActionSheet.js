import {View} from 'react-native';
import ListRow from '@components/lists/ListRow';
import Sheet from './Sheet';

/**
 * @param {import('./Sheet').SheetProps & {
 *   actions: Array<import('@components/lists/ListRow').ListRowProps | false>,
 * }} props The sheet closes before an action runs. Falsy actions are skipped.
 */
const ActionSheet = ({actions, ...sheetProps}) => (
  <Sheet {...sheetProps}>
    <View>
      {actions.filter(Boolean).map(({onPress, ...action}) => (
        <ListRow
          key={action.label}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
          {...action}
        />
      ))}
    </View>
  </Sheet>
);

export default ActionSheet;
