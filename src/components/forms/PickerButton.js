import {useState} from 'react';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {PressTarget} from '../ui/PressTarget';
import {FieldFrame} from './FieldFrame';
import {inputBoxLayout} from './InputBox';

const Container = styled(PressTarget)`
  ${inputBoxLayout}
  justify-content: space-between;
  gap: ${({theme}) => theme.spacing.sm}px;
  padding: ${({theme}) => theme.spacing.xs}px 14px;
`;

/** Shows the `text` of a picked `field`, and `renderPicker(close)` once pressed. */
export function PickerButton({
  field,
  label,
  text,
  placeholder = 'Choose',
  icon,
  renderPicker,
  ...frameProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} error={field.error} {...frameProps}>
      <Container
        ref={field.inputRef}
        aria-label={`${label}: ${text || placeholder}`}
        aria-expanded={isOpen}
        disabled={field.isReadOnly}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        $hasError={Boolean(field.error)}>
        <AppText color={text ? 'text' : 'tertiary'} numberOfLines={2}>
          {text || placeholder}
        </AppText>
        <FeatherIcon name={icon} />
      </Container>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}
