import {useProfile} from '../../hooks/profile/useProfile';
import {convertEntryToRequest} from '../../utils/requests/queuedRequests';
import {RequestRow} from '../requests/RequestRow';

export function RequestEntryRow({entry}) {
  const profile = useProfile();
  return <RequestRow request={convertEntryToRequest(entry, profile)} />;
}
