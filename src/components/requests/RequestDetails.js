import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeRequestFacts} from '../../utils/requests/requestFacts';
import {summarizeRequest} from '../../utils/requests/requestSummary';
import {Banner} from '../ui/Banner';
import {FactRow} from '../ui/FactRow';
import {ListSection} from '../ui/ListSection';
import {PhotoThumbnails} from '../uploads/PhotoThumbnails';
import {Stack} from '../ui/Stack';
import {RequestBalances} from '../leave/RequestBalances';
import {RequestHeadline} from './RequestHeadline';
import {RequestTimeline} from './RequestTimeline';

export function RequestDetails({request}) {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const {quantity} = summarizeRequest(request, company, today);
  const {caption, facts} = describeRequestFacts(request, company, today);
  return (
    <>
      <RequestHeadline
        request={request}
        quantity={quantity}
        caption={caption}
      />
      {request.warnings.map(({code, title, message}) => (
        <Banner key={code} tone="warning" title={title} message={message} />
      ))}
      <ListSection title={request.type === 'mileage' ? 'Trip' : 'Details'}>
        {facts.map(([label, value]) => (
          <FactRow key={label} label={label} value={value} />
        ))}
      </ListSection>
      {request.attachments && (
        <ListSection title="Receipts">
          <Stack padding="md">
            <PhotoThumbnails
              noun="Receipt"
              photos={request.attachments.map(url => ({url}))}
            />
          </Stack>
        </ListSection>
      )}
      <RequestBalances request={request} />
      <RequestTimeline request={request} />
    </>
  );
}
