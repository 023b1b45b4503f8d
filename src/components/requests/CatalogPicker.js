import {useWatch} from 'react-hook-form';
import {OptionPicker} from '../forms/OptionPicker';
import {SetupNeededBanner} from './SetupNeededBanner';

/** An `OptionPicker` for the entries of `catalog`, with the chosen one's subtitle as its hint, or a banner if it has none. */
export function CatalogPicker({form, name, label, noun, catalog, options}) {
  const value = useWatch({control: form.control, name});
  if (options.length === 0) {
    return (
      <SetupNeededBanner noun={noun} route={['CatalogEntry', {catalog}]} />
    );
  }
  return (
    <OptionPicker
      form={form}
      name={name}
      label={label}
      options={options}
      hint={options.find(option => option.value === value)?.subtitle}
    />
  );
}
