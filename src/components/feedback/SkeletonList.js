import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {createStyles, radii} from '@theme/index';
import Skeleton from './Skeleton';

const PULSE_ANIMATION = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.6}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/**
 * Pulsing cards in the shape of the content that is loading.
 *
 * @param {{variant?: 'card' | 'person' | 'detail', count?: number}} props
 */
const SkeletonList = ({
  variant = 'card',
  count = variant === 'detail' ? 2 : 4,
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <View
        accessible
        role="progressbar"
        aria-label={t('states.loading')}
        style={styles.list}>
        {Array.from({length: count}, (_, index) => (
          <Card key={index} style={styles.card}>
            <Row gap="md">
              {variant === 'person' && (
                <Skeleton width={44} height={44} radius={radii.pill} />
              )}
              <View style={styles.lines}>
                <Skeleton width="65%" height={14} />
                <Skeleton width="90%" />
              </View>
              <Skeleton width={72} height={24} radius={radii.badge} />
            </Row>
            {variant === 'detail' && <Skeleton height={96} />}
            {variant !== 'person' && <Skeleton width="35%" />}
          </Card>
        ))}
      </View>
    </Animated.View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  list: {gap: spacing.md},
  card: {gap: spacing.xl, paddingVertical: spacing.lg},
  lines: {flex: 1, gap: spacing.sm},
}));

export default SkeletonList;
