import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@components/buttons/Button';
import Card from '@components/layout/Card';
import {getNextStep, hasPhaseProof, PHASES} from '@domain/jobRun';
import {formatDayAndTime} from '@utils/formatDate';
import PhaseTiles from './PhaseTiles';
import Step from './Step';

const formatPhaseDetail = (items, t) => {
  if (items.length === 0) {
    return t('steps.needsMedia');
  }
  const waitingCount = items.filter(({uploadState}) =>
    ['pending', 'uploading'].includes(uploadState),
  ).length;
  const itemCount = t('steps.itemCount', {count: items.length});
  return waitingCount > 0
    ? `${itemCount} · ${t('steps.waitingCount', {waitingCount})}`
    : itemCount;
};

const formatCompletionDetail = (job, t) => {
  const missingPhases = PHASES.filter(phase => !hasPhaseProof(job, phase));
  if (missingPhases.length === PHASES.length) {
    return t('steps.needsBoth');
  }
  return t(
    missingPhases[0] ? `steps.needs.${missingPhases[0]}` : 'steps.ready',
  );
};

/**
 * @param {object} props
 * @param {import('@domain/jobRun').RunJob} props.job An open job.
 * @param {ReturnType<import('../runMedia/useRunMedia').useRunMedia>} props.runMedia
 * @param {boolean} props.isDeleting
 * @param {() => void} props.onStart
 * @param {(phase: 'before' | 'after') => void} props.onCapture
 */
const StepsCard = ({job, runMedia, isDeleting, onStart, onCapture}) => {
  const {t} = useTranslation('run');
  const nextStep = getNextStep(job);
  const isStarted = nextStep !== 'start';

  const getState = (step, isDone) => {
    if (step === nextStep) {
      return 'current';
    }
    return isDone ? 'done' : 'later';
  };

  return (
    <Card style={styles.card}>
      <Step
        step="start"
        state={getState('start', isStarted)}
        detail={
          isStarted
            ? t('common:job.started', {time: formatDayAndTime(job.startedAt)})
            : t('steps.scheduled', {time: formatDayAndTime(job.scheduledAt)})
        }>
        {!isStarted && (
          <Button
            icon="play-outline"
            label={t('steps.start')}
            onPress={onStart}
          />
        )}
      </Step>
      {PHASES.map(phase => (
        <Step
          key={phase}
          step={phase}
          state={getState(phase, isStarted && hasPhaseProof(job, phase))}
          detail={formatPhaseDetail(runMedia.listItems(phase), t)}>
          <PhaseTiles
            phase={phase}
            runMedia={runMedia}
            isDeleting={isDeleting}
            onAdd={isStarted ? () => onCapture(phase) : undefined}
          />
          {phase === nextStep && (
            <Button
              icon="camera-outline"
              label={t(`steps.${phase}`)}
              onPress={() => onCapture(phase)}
            />
          )}
        </Step>
      ))}
      <Step
        step="complete"
        state={getState('complete', false)}
        detail={formatCompletionDetail(job, t)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 0}});

export default StepsCard;
