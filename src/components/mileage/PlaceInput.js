import {useState} from 'react';
import styled from 'styled-components/native';
import {useFormField} from '../../hooks/forms/useFormField';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {InputText} from '../forms/InputBox';
import {Stack} from '../ui/Stack';

// The right padding leaves room for the swap button.
const Container = styled(Stack)`
  padding: ${({theme}) => theme.spacing.sm}px 64px 0 14px;
`;

// Extends under its label, so that a tap on either starts typing.
const PlaceText = styled(InputText)`
  flex: 0 1 auto;
  margin-top: -24px;
  padding: 26px 0 10px;
  font-weight: 500;
`;

const ErrorText = styled(AppText)`
  padding-bottom: ${({theme}) => theme.spacing.sm}px;
`;

export function PlaceInput({form, name, label, icon, placeholder, onFocus}) {
  const {value, setValue, error, inputRef, isReadOnly} = useFormField(
    form,
    name,
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Container isRow gap="md">
      <FeatherIcon name={icon} size={16} color={error ? 'danger' : 'accent'} />
      <Stack flex={1}>
        <AppText
          variant="caption"
          color={isFocused ? 'accent' : 'tertiary'}
          style={{pointerEvents: 'none'}}>
          {label}
        </AppText>
        <PlaceText
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          placeholder={placeholder}
          readOnly={isReadOnly}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={setValue}
          onFocus={() => {
            setIsFocused(true);
            onFocus(name);
          }}
          onBlur={() => setIsFocused(false)}
        />
        {error ? (
          <ErrorText role="alert" variant="detail" color="danger">
            {error}
          </ErrorText>
        ) : null}
      </Stack>
    </Container>
  );
}
