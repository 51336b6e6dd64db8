import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';

/**
 * Asks before any navigation removes a screen with unsaved changes. Render
 * `discardSheet`, and call `allowLeaving` before navigating after a save.
 *
 * @param {boolean} hasChanges
 * @returns {{discardSheet: import('react').ReactElement, allowLeaving: () => void}}
 */
export const useDiscardConfirmation = hasChanges => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmationSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={handleDiscard}
      />
    ),
  };
};
