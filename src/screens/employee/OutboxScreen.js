import {formatDateTime} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionButton} from '../../components/ui/ActionButton';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {RequestRow} from '../../components/requests/RequestRow';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useAction} from '../../hooks/common/useAction';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useServices} from '../../hooks/common/useServices';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {convertEntryToRequest} from '../../utils/requests/queuedRequests';

export function OutboxScreen() {
  const profile = useProfile();
  const {zone} = useCompanyClock();
  const {outbox} = useServices();
  const entries = useSelector(selectOutboxEntries);
  const refusedEntries = entries.filter(({status}) => status === 'refused');
  const waitingEntries = entries.filter(({status}) => status === 'waiting');
  const [sendNow, isSending] = useAction(outbox.retryNow);
  const [discardedEntry, setDiscardedEntry] = useState(null);

  function renderEntry(entry) {
    if (entry.kind === 'request') {
      return (
        <RequestRow
          key={entry.id}
          request={convertEntryToRequest(entry, profile)}
        />
      );
    }
    return (
      <ListRow
        key={entry.id}
        icon="log-in"
        title="Punch"
        subtitle={formatDateTime(
          zone.formatInstant(new Date(entry.body.deviceTime)),
        )}
        badges={entry.error && [{label: entry.error.message, tone: 'danger'}]}
        status={REQUEST_STATUS_LABELS[entry.status]}
        hasChevron={false}
        onPress={entry.error && (() => setDiscardedEntry(entry))}
      />
    );
  }

  return (
    <ScreenLayout
      title="Outbox"
      footer={
        waitingEntries.length > 0 && (
          <ActionButton
            icon="upload-cloud"
            label="Send now"
            isBusy={isSending}
            onPress={sendNow}
          />
        )
      }>
      <OfflineBanner message="What is waiting is sent, in order, when you reconnect." />
      <ListSection
        title="Needs a look"
        footnote="Tap one to fix or discard it.">
        {refusedEntries.map(renderEntry)}
      </ListSection>
      <ListSection title="Saved on this phone">
        {waitingEntries.map(renderEntry)}
      </ListSection>
      {refusedEntries.length + waitingEntries.length === 0 && (
        <EmptyPlaceholder
          icon="check"
          title="Everything is sent"
          message="Punches and requests wait here while you have no connection."
        />
      )}
      {discardedEntry && (
        <ConfirmSheet
          isDestructive
          title="Discard this punch?"
          message="It is not on your record, and its time cannot be changed. Ask your supervisor to add it before you discard it."
          confirmLabel="Discard"
          onConfirm={() => outbox.discardEntry(discardedEntry.id)}
          onClose={() => setDiscardedEntry(null)}
        />
      )}
    </ScreenLayout>
  );
}
