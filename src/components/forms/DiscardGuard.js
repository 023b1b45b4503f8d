import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {ConfirmSheet} from '../ui/ConfirmSheet';

/** Asks before the screen is left with unsaved changes in `form`, and calls any `form.onDiscard`. */
export function DiscardGuard({form}) {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(
    (isDirty || form.isRestored) && !form.isReadOnly,
    ({data}) => {
      if (form.isCompleteRef.current) {
        navigation.dispatch(data.action);
      } else {
        setBlockedAction(data.action);
      }
    },
  );

  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        title="Discard your changes?"
        message="What you entered has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => {
          form.onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
