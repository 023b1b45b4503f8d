import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {isEntryFailing} from '../../store/outbox/entryState';
import {
  describeEntryStatus,
  FAILING_ENTRY_MESSAGE,
} from '../../utils/outbox/entryText';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {FormScreen} from '../forms/FormScreen';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';
import {TextAction} from '../ui/TextAction';
import {RejectionBanner} from './RejectionBanner';
import {RemoveRequestButton} from './RemoveRequestButton';

/** The screen of a `useRequestForm`, with `total` and its `caption` pinned beside Submit. */
export function RequestFormLayout({form, title, total, caption, children}) {
  const {outbox} = useServices();
  const [retryNow, isRetrying] = useAction(outbox.retryNow);
  const entryStatus = form.isSubmitting ? null : form.entry?.status;
  const isWaiting = entryStatus === 'waiting' && form.isReadOnly;
  return (
    <FormScreen
      form={form}
      title={title}
      offlineMessage="Your request is saved on this phone and sent when you reconnect."
      headerAction={
        !isWaiting && (
          <TextAction
            label="Save draft"
            isDisabled={form.isSubmitting}
            onPress={() => form.submit({isDraft: true})}
          />
        )
      }
      footer={
        <Stack isRow gap="md">
          <Stack flex={1} aria-live="polite">
            {total ? <AppText variant="number">{total}</AppText> : null}
            {isWaiting ? (
              <StatusLabel {...describeEntryStatus(form.entry)} />
            ) : (
              <AppText variant="detail">{caption}</AppText>
            )}
          </Stack>
          {isWaiting ? (
            <ActionButton
              isStretched
              label="Retry now"
              isBusy={isRetrying}
              onPress={retryNow}
            />
          ) : (
            <ActionButton
              isStretched
              label="Submit"
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          )}
        </Stack>
      }>
      {isWaiting && (
        <Banner
          icon="upload-cloud"
          title="Saved on this phone"
          message="Tallyday keeps trying, even if you leave. It cannot be edited now, as it may have arrived."
        />
      )}
      {isWaiting && isEntryFailing(form.entry) && (
        <Banner
          tone="warning"
          title={FAILING_ENTRY_MESSAGE}
          message="Your other requests are not held up."
        />
      )}
      {entryStatus === 'refused' && (
        <Banner
          tone="danger"
          title="Not sent"
          message={form.entry.error.message}
        />
      )}
      {form.sourceRequestId && (
        <RejectionBanner requestId={form.sourceRequestId} />
      )}
      {children}
      {!form.isSubmitting && <RemoveRequestButton form={form} />}
    </FormScreen>
  );
}
