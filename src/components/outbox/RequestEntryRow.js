import {useProfile} from '../../hooks/profile/useProfile';
import {describeRequestDiscard} from '../../utils/outbox/entryText';
import {convertEntryToRequest} from '../../utils/requests/queuedRequests';
import {getRequestRoute} from '../../utils/requests/requestRoutes';
import {RequestRow} from '../requests/RequestRow';
import {DiscardEntryAction} from './DiscardEntryAction';

export function RequestEntryRow({entry}) {
  const request = convertEntryToRequest(entry, useProfile());
  const [routeName] = getRequestRoute(request);
  // Elsewhere, the row of a request type with no form opens this screen.
  if (routeName !== 'Outbox') {
    return <RequestRow request={request} />;
  }
  return (
    <DiscardEntryAction entry={entry} {...describeRequestDiscard(entry)}>
      {onPress => <RequestRow request={request} onPress={onPress} />}
    </DiscardEntryAction>
  );
}
