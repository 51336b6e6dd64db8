import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Sheet from '@components/sheets/Sheet';
import {useProfile} from '@hooks/useProfile';

/**
 * Explains a limit of the plan, and leads to the Plan screen.
 *
 * @param {{isOpen: boolean, onClose: () => void, reason: 'seats' | 'hoursExport' | 'logo'}} props
 */
const UpgradePrompt = ({isOpen, onClose, reason}) => {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const {tier} = useProfile().business;
  const isHighestTier = tier === 'business';
  const textKey = `prompt.${isHighestTier ? 'highestTier' : reason}`;

  const handleSeePlans = () => {
    onClose();
    navigation.navigate('Plan');
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isHighestTier ? 'prompt.limitTitle' : 'prompt.title')}>
      <EmptyState
        isCompact
        illustration="lockedPlan"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, {tier: t(`tiers.${tier}`)})}
      />
      {!isHighestTier && (
        <Button label={t('prompt.action')} onPress={handleSeePlans} />
      )}
      <Button
        variant="text"
        label={t(isHighestTier ? 'common:actions.done' : 'prompt.decline')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default UpgradePrompt;
