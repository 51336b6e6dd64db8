import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import TextField from '@components/forms/TextField';
import Sheet from '@components/sheets/Sheet';
import {parseCoordinates} from '@domain/coordinates';

const CoordinatesForm = ({onSubmit}) => {
  const {t} = useTranslation('address');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const position = parseCoordinates(text);

  const handleSubmit = () =>
    position ? onSubmit(position) : setIsSubmitted(true);

  return (
    <>
      <TextField
        label={t('coordinates.label')}
        hint={t('coordinates.hint')}
        error={isSubmitted && !position ? t('coordinates.invalid') : undefined}
        placeholder="44.05207, -123.08675"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('coordinates.submit')} onPress={handleSubmit} />
    </>
  );
};

/** @param {{isOpen: boolean, onClose: () => void, onSubmit: (position: import('@services/types').Position) => void}} props */
const CoordinatesSheet = ({isOpen, onClose, onSubmit}) => {
  const {t} = useTranslation('address');

  const handleSubmit = position => {
    onClose();
    onSubmit(position);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('coordinates.title')}>
      <CoordinatesForm onSubmit={handleSubmit} />
    </Sheet>
  );
};

export default CoordinatesSheet;
