import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Touchable from '@components/base/Touchable';
import {createStyles, useTheme} from '@theme/index';

const LABEL_KEYS = {
  photo: 'takePhoto',
  video: 'startRecording',
  recording: 'stopRecording',
};

/**
 * @param {object} props
 * @param {keyof typeof LABEL_KEYS} props.mode
 * @param {boolean} props.isSaving
 * @param {boolean} props.isDisabled
 * @param {string} [props.hint] Why it is disabled, for screen readers.
 * @param {() => void} props.onPress
 */
const ShutterButton = ({mode, isSaving, isDisabled, hint, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation('camera');
  const {colors} = useTheme();

  return (
    <Touchable
      aria-label={t(LABEL_KEYS[mode])}
      aria-busy={isSaving}
      accessibilityHint={hint}
      disabled={isDisabled || isSaving}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && styles.disabled]}>
      {isSaving ? (
        <ActivityIndicator color={colors.onMedia} />
      ) : (
        <View style={[styles.core, styles[mode]]} />
      )}
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  disabled: {opacity: 0.35},
  core: {width: 60, height: 60, borderRadius: radii.pill},
  photo: {backgroundColor: colors.onMedia},
  video: {backgroundColor: colors.danger},
  recording: {
    width: 30,
    height: 30,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.danger,
  },
}));

export default ShutterButton;
