import {ScrollView} from 'react-native';
import PullToRefresh from '@components/lists/PullToRefresh';
import {createStyles, spacing} from '@theme/index';
import {useBottomInset} from './useBottomInset';

/**
 * A screen's scrolling body, with gutters and 12 points between children.
 *
 * @param {import('react-native').ScrollViewProps & {onRefresh?: () => unknown}} props
 */
const ScrollContent = ({onRefresh, contentContainerStyle, ...props}) => {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));

export default ScrollContent;
