import {useSelector} from 'react-redux';
import {OUTBOX_ROWS} from '../../components/outbox/outboxRows';
import {ActionButton} from '../../components/ui/ActionButton';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListSection} from '../../components/ui/ListSection';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {isEntryDiscardable} from '../../store/outbox/entryState';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';

function renderEntry(entry) {
  const Row = OUTBOX_ROWS[entry.kind];
  return <Row key={entry.id} entry={entry} />;
}

export function OutboxScreen() {
  const {outbox} = useServices();
  const entries = useSelector(selectOutboxEntries);
  const discardableEntries = entries.filter(isEntryDiscardable);
  const waitingEntries = entries.filter(({status}) => status === 'waiting');
  const [sendNow, isSending] = useAction(outbox.retryNow);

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
        {discardableEntries.map(renderEntry)}
      </ListSection>
      <ListSection title="Saved on this phone">
        {waitingEntries
          .filter(entry => !isEntryDiscardable(entry))
          .map(renderEntry)}
      </ListSection>
      {discardableEntries.length + waitingEntries.length === 0 && (
        <EmptyPlaceholder
          icon="check"
          title="Everything is sent"
          message="Punches and requests wait here while you have no connection."
        />
      )}
    </ScreenLayout>
  );
}
