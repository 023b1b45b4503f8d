import {useState} from 'react';
import styled from 'styled-components/native';
import {useFormField} from '../../hooks/forms/useFormField';
import {InputText} from '../forms/InputBox';
import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';

const NUMBER_STYLE = {flexBasis: 84};
const NUMBER_PROPS = {
  inputMode: 'decimal',
  autoCorrect: false,
  placeholder: '0',
  style: {textAlign: 'right'},
};

// Extends under its caption, so that a tap on either starts typing.
const Text = styled(InputText)`
  margin-top: -24px;
  padding: 26px 0 10px;
  font-weight: 500;
`;

const Unit = styled(AppText)`
  flex-shrink: 0;
  padding-bottom: 8px;
`;

/**
 * The field `name` of `form` without a box, for an `InputRow`. With a `unit` it
 * takes a number. `defaultText` shows while the value is null.
 */
export function InlineInput({
  form,
  name,
  label,
  caption = label,
  unit,
  defaultText,
  onFocus,
  ...inputProps
}) {
  const {value, setValue, error, inputRef, isReadOnly} = useFormField(
    form,
    name,
  );
  const [isFocused, setIsFocused] = useState(false);
  const captionColor = isFocused ? 'accent' : 'tertiary';
  return (
    <Stack flex={unit ? undefined : 1} style={unit && NUMBER_STYLE}>
      <AppText
        variant="caption"
        color={error ? 'danger' : captionColor}
        align={unit && 'right'}
        numberOfLines={1}
        style={{pointerEvents: 'none'}}>
        {caption}
      </AppText>
      <Stack isRow gap="xs">
        <Text
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? defaultText ?? ''}
          selectTextOnFocus={value === null && Boolean(defaultText)}
          readOnly={isReadOnly}
          autoComplete="off"
          onChangeText={setValue}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          {...(unit && NUMBER_PROPS)}
          {...inputProps}
        />
        {unit ? <Unit color="secondary">{unit}</Unit> : null}
      </Stack>
    </Stack>
  );
}
