import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {useRequestFormatting} from '../../hooks/requests/useRequestFormatting';
import {
  describeEntryStatus,
  listEntryBadges,
} from '../../utils/outbox/entryText';
import {getRequestRoute} from '../../utils/requests/requestRoutes';
import {describeStatusWithPayment} from '../../utils/pay/paymentStatus';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';

function listBadges(request, pendingBadge) {
  const {status, warnings, outboxEntry} = request;
  if (outboxEntry) {
    return listEntryBadges(outboxEntry);
  }
  return [
    request.resubmissionId && {label: 'Resubmitted'},
    request.hasUnansweredQuestion && {label: 'Needs a reply', tone: 'info'},
    ...(status === 'pending'
      ? [pendingBadge, ...warnings.map(({label}) => ({label, tone: 'warning'}))]
      : []),
  ].filter(Boolean);
}

/** A row that opens `request`. `extraDetail` ends its detail line; other props go to `ListRow`. */
export const RequestRow = memo(function RequestRow({
  request,
  extraDetail,
  ...rowProps
}) {
  const navigation = useNavigation();
  const formatting = useRequestFormatting();
  const isNarrow = useIsNarrow();
  const {icon, summarizeRequest} = getRequestDescriptor(request.type);
  const {title, details, quantity, pendingBadge} = summarizeRequest(
    request,
    formatting,
  );
  return (
    <ListRow
      icon={isNarrow ? null : icon}
      title={title}
      subtitle={joinDetails(...details, extraDetail)}
      badges={listBadges(request, pendingBadge)}
      value={quantity}
      status={
        request.outboxEntry
          ? describeEntryStatus(request.outboxEntry)
          : describeStatusWithPayment(request, formatting.company)
      }
      hasChevron={false}
      onPress={() => navigation.navigate(...getRequestRoute(request))}
      {...rowProps}
    />
  );
});
