import styled from 'styled-components/native';
import {useFormField} from '../../hooks/forms/useFormField';
import {ListRow} from '../ui/ListRow';

// Drawn, not a Switch, so that the whole row is the one touch target.
const Track = styled.View`
  align-items: ${({$isOn}) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 46px;
  padding: 2px;
  border-radius: 14px;
  background-color: ${({theme, $isOn}) => ($isOn ? theme.colors.button : theme.tones.neutral.dot)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({theme}) => theme.colors.onButton};
`;

/** A switch as a row of a `ListSection`. */
export function ControlledSwitchRow({
  label,
  hint,
  error,
  value,
  isDisabled,
  onChange,
}) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      title={label}
      titleColor={error && 'danger'}
      subtitle={error ?? hint}
      hasChevron={false}
      trailing={
        <Track $isOn={value}>
          <Thumb />
        </Track>
      }
      onPress={() => onChange(!value)}
    />
  );
}

/** The boolean field `name` of `form`, as a row of a `ListSection`. */
export function SwitchRow({form, name, label, hint, onChange}) {
  const {value, setValue, error, isReadOnly} = useFormField(form, name);
  return (
    <ControlledSwitchRow
      label={label}
      hint={hint}
      error={error}
      value={value}
      isDisabled={isReadOnly}
      onChange={newValue => {
        setValue(newValue);
        onChange?.(newValue);
      }}
    />
  );
}
