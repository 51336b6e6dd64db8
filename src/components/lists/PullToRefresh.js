import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '@theme/index';

/**
 * A `refreshControl` that spins until the promise of `onRefresh` settles, so
 * that background refetches do not move the list.
 *
 * @param {{onRefresh: () => unknown}} props
 */
const PullToRefresh = ({onRefresh, ...props}) => {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.raised}
    />
  );
};

export default PullToRefresh;
