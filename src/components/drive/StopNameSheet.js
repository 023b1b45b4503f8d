import {
  createTextSchema,
  MAX_NAME_LENGTH,
} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {FormInput} from '../forms/FormInput';
import {ActionButton} from '../ui/ActionButton';
import {BottomSheet} from '../ui/BottomSheet';

const stopNameSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name for this place.'),
});

export function StopNameSheet({name, hint, onSave, onClose}) {
  const form = useValidatedForm({
    defaultValues: {name: name ?? ''},
    schema: stopNameSchema,
    onSubmit: values => onSave(values.name),
    onSuccess: onClose,
  });
  return (
    <BottomSheet
      hasUnsavedInput
      title="Name this place"
      onClose={onClose}
      footer={<ActionButton label="Save" onPress={form.submit} />}>
      <FormInput
        autoFocus
        form={form}
        name="name"
        label="Name"
        hint={hint}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => form.submit()}
      />
    </BottomSheet>
  );
}
