import {useState} from 'react';
import {ActionButton} from '../ui/ActionButton';
import {OptionSheet} from '../ui/OptionSheet';

/** A button that names the chosen one of `options`, each `{value, label}`, and opens them in a sheet. */
export function FilterButton({label, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        isStretched
        variant="secondary"
        icon="filter"
        label={options.find(option => option.value === value)?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
