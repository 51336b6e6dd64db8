import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import Sheet from '@components/sheets/Sheet';
import {useServices} from '@providers/ServicesProvider';
import {createStyles, useTheme} from '@theme/index';
import {
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
} from '@utils/formatDate';
import ButtonField from './ButtonField';

const FORMATTERS = {
  date: formatRelativeDay,
  time: formatTime,
  datetime: formatRelativeDateTime,
};

/**
 * @param {import('./FieldFrame').FieldProps & {
 *   value: Date | null,
 *   onChange: (value: Date | null) => void,
 *   mode?: keyof typeof FORMATTERS,
 *   defaultValue?: Date,
 *   isClearable?: boolean,
 *   placeholder?: string,
 *   isDisabled?: boolean,
 * }} props The picker opens on `defaultValue`, or now, while `value` is null.
 */
const DateTimeField = ({
  value,
  onChange,
  mode = 'datetime',
  defaultValue,
  isClearable,
  ...fieldProps
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {DateTimePicker} = useServices();
  const [draft, setDraft] = useState(null);

  const commitValue = nextValue => {
    setDraft(null);
    onChange(nextValue);
  };

  return (
    <>
      <ButtonField
        text={value ? FORMATTERS[mode](value) : undefined}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-outline'}
        onPress={() => setDraft(value ?? defaultValue ?? new Date())}
        {...fieldProps}
      />
      <Sheet
        isOpen={draft !== null}
        onClose={() => setDraft(null)}
        title={fieldProps.label}
        hasWheel>
        <View style={styles.picker}>
          <DateTimePicker
            value={draft}
            mode={mode}
            isDark={isDark}
            onChange={setDraft}
          />
        </View>
        <Button label={t('actions.done')} onPress={() => commitValue(draft)} />
        {isClearable && value && (
          <Button
            variant="text"
            label={t('actions.clear')}
            onPress={() => commitValue(null)}
          />
        )}
      </Sheet>
    </>
  );
};

const useStyles = createStyles(() => ({picker: {alignItems: 'center'}}));

export default DateTimeField;
