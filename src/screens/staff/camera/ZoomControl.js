import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Chip from '@components/buttons/Chip';
import Row from '@components/layout/Row';
import {formatDecimal} from '@utils/formatQuantity';

const CLOSE_UP_ZOOM = 2;

/** @param {{zoom: number, minZoom: number, maxZoom: number, onChange: (zoom: number) => void}} props */
const ZoomControl = ({zoom, minZoom, maxZoom, onChange}) => {
  const {t} = useTranslation('camera');
  const presets = [
    ...new Set([Math.min(minZoom, 1), 1, Math.min(maxZoom, CLOSE_UP_ZOOM)]),
  ];
  const activePreset = presets.findLast(preset => preset <= zoom);

  return presets.length > 1 ? (
    <Row style={styles.row}>
      {presets.map(preset => (
        <Chip
          key={preset}
          variant="overlay"
          label={`${formatDecimal(preset === activePreset ? zoom : preset)}×`}
          aria-label={t('zoom', {factor: formatDecimal(preset)})}
          isSelected={preset === activePreset}
          onPress={() => onChange(preset)}
          style={styles.preset}
        />
      ))}
    </Row>
  ) : null;
};

const styles = StyleSheet.create({
  row: {alignSelf: 'center', gap: 0},
  preset: {minWidth: 48, alignItems: 'center'},
});

export default ZoomControl;
