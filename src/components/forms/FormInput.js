import {useState} from 'react';
import styled from 'styled-components/native';
import {useFormField} from '../../hooks/forms/useFormField';
import {AppText} from '../ui/AppText';
import {FieldFrame} from './FieldFrame';
import {InputBox, InputText} from './InputBox';

const MULTILINE_STYLE = {minHeight: 88, textAlignVertical: 'top'};

const Unit = styled(AppText)`
  flex-shrink: 0;
  padding-right: 14px;
`;

/** The text field `name` of `form`. Other props go to the TextInput. */
export function FormInput({
  form,
  name,
  label,
  hint,
  action,
  unit,
  trailing,
  renderFooter,
  isStretched,
  ...inputProps
}) {
  const {value, setValue, error, inputRef, isReadOnly} = useFormField(
    form,
    name,
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      action={!isReadOnly && action}
      footer={renderFooter?.({value, error, setValue})}
      isStretched={isStretched}>
      <InputBox
        $hasError={Boolean(error)}
        $isFocused={isFocused}
        $isReadOnly={form.isReadOnly}>
        <InputText
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={setValue}
          readOnly={isReadOnly}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && MULTILINE_STYLE}
          {...inputProps}
        />
        {unit ? <Unit variant="detail">{unit}</Unit> : trailing}
      </InputBox>
    </FieldFrame>
  );
}
