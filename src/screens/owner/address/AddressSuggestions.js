import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {createStyles} from '@theme/index';

const VISIBLE_SUGGESTION_COUNT = 5;

/**
 * @param {{
 *   search: ReturnType<typeof import('./useAddressSearch').useAddressSearch>,
 *   hasPosition: boolean,
 *   onSelect: (suggestion: import('@api/schema').AddressSuggestion) => void,
 * }} props
 */
const AddressSuggestions = ({search, hasPosition, onSelect}) => {
  const styles = useStyles();
  const {t} = useTranslation('address');
  const {status, items = [], attributions} = search;

  if (items.length === 0) {
    return status === 'idle' || hasPosition ? null : (
      <Text aria-live="polite" color="textSecondary">
        {t(`withoutResults.${status}`)}
      </Text>
    );
  }

  return (
    <View style={styles.suggestions}>
      <Card isDivided>
        {items.slice(0, VISIBLE_SUGGESTION_COUNT).map(item => (
          <ListRow
            key={`${item.address} ${item.lat} ${item.lon}`}
            icon="map-marker-outline"
            label={item.address}
            hasChevron={false}
            onPress={() => onSelect(item)}
          />
        ))}
      </Card>
      <Text variant="footnote" color="textSecondary" align="right">
        {t('attribution', {sources: attributions.join(', ')})}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  suggestions: {gap: spacing.xs},
}));

export default AddressSuggestions;
