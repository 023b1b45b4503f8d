import {useState} from 'react';
import {useRequestFormatting} from '../../hooks/requests/useRequestFormatting';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {CancellationSection} from '../cancellation/CancellationSection';
import {CommentSheet} from '../comments/CommentSheet';
import {QuestionBanner} from '../comments/QuestionBanner';
import {Banner} from '../ui/Banner';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';
import {PhotoThumbnails} from '../uploads/PhotoThumbnails';
import {Stack} from '../ui/Stack';
import {RequestHeadline} from './RequestHeadline';
import {RequestTimeline} from './RequestTimeline';

export function RequestDetails({request}) {
  const formatting = useRequestFormatting();
  const [isCommenting, setIsCommenting] = useState(false);
  const openCommentSheet = () => setIsCommenting(true);
  const {
    summarizeRequest,
    describeFields,
    fieldsTitle,
    attachmentNoun,
    LeadingSections,
    DetailSections,
  } = getRequestDescriptor(request.type);
  const {title, quantity} = summarizeRequest(request, formatting);
  const {caption, fields} = describeFields(request, formatting);
  return (
    <>
      <RequestHeadline
        request={request}
        title={quantity ?? title}
        caption={caption}
      />
      {request.hasUnansweredQuestion && (
        <QuestionBanner request={request} onReply={openCommentSheet} />
      )}
      {request.warnings.map(({code, title, message}) => (
        <Banner key={code} tone="warning" title={title} message={message} />
      ))}
      {LeadingSections && <LeadingSections request={request} />}
      <ListSection title={fieldsTitle}>
        {Object.entries(fields)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <KeyValueRow key={label} label={label} value={value} />
          ))}
      </ListSection>
      {request.attachments.length > 0 && (
        <ListSection title={`${attachmentNoun}s`}>
          <Stack padding="md">
            <PhotoThumbnails
              noun={attachmentNoun}
              photos={request.attachments.map(url => ({url}))}
            />
          </Stack>
        </ListSection>
      )}
      {DetailSections && <DetailSections request={request} />}
      <CancellationSection request={request} />
      <RequestTimeline request={request} onWriteComment={openCommentSheet} />
      {isCommenting && (
        <CommentSheet
          request={request}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </>
  );
}
