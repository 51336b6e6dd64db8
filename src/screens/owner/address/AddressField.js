import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import TextField from '@components/forms/TextField';
import {roundPosition} from '@domain/coordinates';
import {createStyles} from '@theme/index';
import AddressSuggestions from './AddressSuggestions';
import PinEditor from './PinEditor';
import {useAddressSearch} from './useAddressSearch';

const NO_POSITION = {lat: null, lon: null};

/** The house number and the street's first word, in either order. */
const getAddressKey = address =>
  address
    .toLowerCase()
    .split(/[\s,]+/, 2)
    .join(' ');

/**
 * An address with its pin. Without a match, the typed text stays and the pin
 * comes from the map, the phone's position or pasted coordinates.
 *
 * @param {import('@components/forms/FieldFrame').FieldProps & {
 *   value: {address: string, lat: number | null, lon: number | null},
 *   onChange: (value: {address: string, lat: number | null, lon: number | null}) => void,
 *   isAddressLocked?: boolean,
 * }} props `isAddressLocked` leaves only the pin editable.
 */
const AddressField = ({value, onChange, isAddressLocked, ...fieldProps}) => {
  const styles = useStyles();
  const {t} = useTranslation('address');
  const [typedText, setTypedText] = useState(null);
  const [manualPosition, setManualPosition] = useState(null);
  const search = useAddressSearch(typedText === value.address ? typedText : '');
  const position = value.lat == null ? null : {lat: value.lat, lon: value.lon};

  const handleChangeText = address => {
    // A looked-up pin belongs to its address, but survives an added unit or city.
    const isPinKept =
      manualPosition?.lat === value.lat ||
      getAddressKey(address) === getAddressKey(value.address);
    setTypedText(address);
    onChange({...value, ...(!(address && isPinKept) && NO_POSITION), address});
  };

  const handleSelectSuggestion = suggestion => {
    Keyboard.dismiss();
    setTypedText(null);
    onChange({...suggestion, ...roundPosition(suggestion)});
  };

  const handleChangePosition = point => {
    const {lat, lon} = roundPosition(point);
    setTypedText(null);
    setManualPosition({lat, lon});
    onChange({...value, lat, lon});
  };

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        icon="map-marker-outline"
        placeholder={t('placeholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        editable={!isAddressLocked}
        value={value.address}
        onChangeText={handleChangeText}
      />
      <AddressSuggestions
        search={search}
        hasPosition={Boolean(position)}
        onSelect={handleSelectSuggestion}
      />
      {Boolean(value.address || position) && (
        <PinEditor
          position={position}
          mapCenter={position ?? search.origin}
          onChange={handleChangePosition}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({field: {gap: spacing.sm}}));

export default AddressField;
