import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import {RUN_STEPS} from '@domain/jobRun';
import {createStyles, useTheme} from '@theme/index';

const MARKER_SIZE = 28;

/**
 * @param {object} props
 * @param {'start' | 'before' | 'after' | 'complete'} props.step
 * @param {'done' | 'current' | 'later'} props.state
 * @param {string} props.detail
 * @param {import('react').ReactNode} [props.children]
 */
const Step = ({step, state, detail, children}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const {tones} = useTheme();
  const isLast = step === RUN_STEPS.at(-1);

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' ? (
            <View accessible role="img" aria-label={t('steps.done')}>
              <Icon name="check" size={18} color={tones.success.label} />
            </View>
          ) : (
            <Text
              variant="caption"
              color={state === 'current' ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.3}>
              {RUN_STEPS.indexOf(step) + 1}
            </Text>
          )}
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View>
          <Text
            role="heading"
            variant="subheading"
            color={state === 'later' ? 'textSecondary' : 'text'}>
            {t(`steps.${step}`)}
          </Text>
          <Text color="textSecondary">{detail}</Text>
        </View>
        {children}
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  step: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center'},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: {backgroundColor: tones.success.fill},
  current: {backgroundColor: colors.primary},
  later: {backgroundColor: colors.border},
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  content: {flex: 1, gap: spacing.sm},
  spaced: {paddingBottom: spacing.lg},
}));

export default Step;
