import {useState} from 'react';
import {useTheme} from 'styled-components/native';
import {ActionButton} from '../../src/components/ui/ActionButton';
import {BottomSheet} from '../../src/components/ui/BottomSheet';

function Picker({mode, title, value, minimum, maximum, onConfirm, onCancel}) {
  const {colors, radii, spacing} = useTheme();
  const [selection, setSelection] = useState({value, isValid: true});
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <ActionButton
          label="Done"
          isDisabled={!selection.isValid}
          onPress={() => onConfirm(selection.value)}
        />
      }>
      <input
        required
        aria-label={title}
        type={mode}
        min={minimum}
        max={maximum}
        value={selection.value}
        onChange={({target}) =>
          setSelection({value: target.value, isValid: target.validity.valid})
        }
        onClick={({target}) => target.showPicker()}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: radii.md,
          background: colors.surface,
          color: colors.text,
          font: '17px Roboto',
        }}
      />
    </BottomSheet>
  );
}

export const dateTimePicker = {Picker};
