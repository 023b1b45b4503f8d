import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {requestEndpoints} from '../../services/requests.service';
import {Banner} from '../ui/Banner';

/** The comment with which the request of `requestId` was rejected, if it was. */
export function RejectionBanner({requestId}) {
  const {data} = useCachedQuery(requestEndpoints.getRequest, requestId);
  return (
    data?.status === 'rejected' && (
      <Banner
        tone="warning"
        icon="message-circle"
        title={`Rejected by ${data.decidedByName}`}
        message={`“${data.comment}”`}
      />
    )
  );
}
