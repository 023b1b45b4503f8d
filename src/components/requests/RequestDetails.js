import {useCompanyClock} from '../../hooks/useCompanyClock';
import {useProfile} from '../../hooks/useProfile';
import {describeRequestFacts} from '../../utils/requestFacts';
import {summarizeRequest} from '../../utils/requestSummary';
import {Banner} from '../Banner';
import {FactRow} from '../FactRow';
import {ListSection} from '../ListSection';
import {PhotoThumbnails} from '../photos/PhotoThumbnails';
import {Stack} from '../Stack';
import {RequestBalances} from './RequestBalances';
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
