import {ActionButton} from '../ui/ActionButton';
import {OfflineBanner} from '../ui/OfflineBanner';
import {ScreenLayout} from '../ui/ScreenLayout';
import {DiscardGuard} from './DiscardGuard';
import {FormErrorBanner} from './FormErrorBanner';

/** A `ScreenLayout` for `form`, with a pinned submit button unless `footer` replaces it. */
export function FormScreen({
  form,
  submitLabel = 'Save',
  offlineMessage = 'Saving this needs a connection.',
  footer,
  children,
  ...layoutProps
}) {
  return (
    <ScreenLayout
      {...layoutProps}
      footer={
        <>
          <FormErrorBanner form={form} />
          {footer ?? (
            <ActionButton
              label={submitLabel}
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          )}
        </>
      }>
      <OfflineBanner message={offlineMessage} />
      {children}
      <DiscardGuard form={form} />
    </ScreenLayout>
  );
}
