import {findAmbiguity} from '@tallyday/domain/common/decimal';
import {ActionButton} from '../ui/ActionButton';
import {Stack} from '../ui/Stack';
import {FormInput} from './FormInput';

function renderReadings({value, error, setValue}) {
  const ambiguity = error && findAmbiguity(value);
  return ambiguity?.error && ambiguity.error === error ? (
    <Stack isRow isWrapping gap="sm" style={{marginTop: 8}}>
      {ambiguity.readings.map(reading => (
        <ActionButton
          key={reading}
          variant="secondary"
          label={reading}
          onPress={() => setValue(reading)}
        />
      ))}
    </Stack>
  ) : null;
}

/**
 * Holds the text as typed; `withDecimalFields` reads it with either separator.
 * When that asks which of two numbers is meant, a button answers with each.
 */
export function DecimalInput(props) {
  return (
    <FormInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      renderFooter={renderReadings}
      {...props}
    />
  );
}
