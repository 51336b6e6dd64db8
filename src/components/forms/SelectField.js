import {useState} from 'react';
import SelectionSheet from '@components/sheets/SelectionSheet';
import ButtonField from './ButtonField';

/**
 * @param {import('./FieldFrame').FieldProps & {
 *   options: import('@components/sheets/SelectionSheet').Option[],
 *   value: string | null,
 *   onChange: (value: string | null, option: object) => void,
 *   valueLabel?: string,
 *   placeholder?: string,
 *   icon?: string,
 *   isDisabled?: boolean,
 *   sheetProps?: object,
 * }} props `valueLabel` names a value that `options` may lack, as in a paged list.
 */
const SelectField = ({
  options,
  value,
  onChange,
  valueLabel,
  sheetProps,
  ...fieldProps
}) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        text={valueLabel ?? options.find(item => item.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <SelectionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        {...sheetProps}
      />
    </>
  );
};

export default SelectField;
