import {useState} from 'react';
import {ActionButton} from '../ActionButton';
import {BottomSheet} from '../BottomSheet';
import {ConfirmSheet} from '../ConfirmSheet';
import {FormErrorBanner} from '../forms/FormErrorBanner';
import {FormInput} from '../forms/FormInput';
import {OfflineBanner} from '../OfflineBanner';

/** A sheet for a `form` that ends in a `reason`. It asks before a typed one is lost. */
export function CorrectionSheet({
  form,
  title,
  submitLabel,
  submitVariant,
  onClose,
  children,
}) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <BottomSheet
      title={title}
      onClose={() =>
        form.getValues('reason') ? setIsDiscarding(true) : onClose()
      }
      footer={
        <ActionButton
          variant={submitVariant}
          label={submitLabel}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <OfflineBanner message="A correction needs a connection." />
      {children}
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        hint="The employee is notified and sees this."
        multiline
      />
      <FormErrorBanner form={form} />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title="Discard this correction?"
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </BottomSheet>
  );
}
