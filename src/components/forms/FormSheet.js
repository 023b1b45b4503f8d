import {useFormState} from 'react-hook-form';
import {ActionButton} from '../ui/ActionButton';
import {BottomSheet} from '../ui/BottomSheet';
import {FormErrorBanner} from './FormErrorBanner';
import {OfflineBanner} from '../ui/OfflineBanner';
import {Stack} from '../ui/Stack';

/** A `BottomSheet` for `form`. Unlike `ConfirmSheet`, it shows field errors. */
export function FormSheet({
  form,
  title,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  offlineMessage = 'This needs a connection.',
  onClose,
  children,
}) {
  const {isDirty} = useFormState({control: form.control});
  return (
    <BottomSheet
      hasUnsavedInput={isDirty}
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormErrorBanner form={form} />
          <Stack isRow gap="md" align="stretch">
            <ActionButton
              isStretched
              variant="secondary"
              label="Cancel"
              onPress={onClose}
            />
            <ActionButton
              isStretched
              variant={submitVariant}
              label={submitLabel}
              isDisabled={isSubmitDisabled}
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          </Stack>
        </>
      }>
      <OfflineBanner message={offlineMessage} />
      {children}
    </BottomSheet>
  );
}
