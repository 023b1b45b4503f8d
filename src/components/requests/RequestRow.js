import {useNavigation} from '@react-navigation/native';
import {getDisplayStatus} from '@tallyday/domain/requests/lifecycle';
import {memo} from 'react';
import {
  REQUEST_STATUS_LABELS,
  REQUEST_TYPE_DETAILS,
} from '../../config/requestLabels';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {useProfile} from '../../hooks/profile/useProfile';
import {getRequestRoute} from '../../utils/requests/requestRoutes';
import {summarizeRequest} from '../../utils/requests/requestSummary';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';

function listBadges({status, warnings, outboxEntry}) {
  if (outboxEntry?.status === 'refused') {
    return [{label: outboxEntry.error.message, tone: 'danger'}];
  }
  return status === 'pending'
    ? warnings.map(({label}) => ({label, tone: 'warning'}))
    : [];
}

/** A row that opens `request`. `extraDetail` ends its detail line; other props go to `ListRow`. */
export const RequestRow = memo(function RequestRow({
  request,
  extraDetail,
  ...rowProps
}) {
  const navigation = useNavigation();
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const isNarrow = useIsNarrow();
  const {title, details, quantity} = summarizeRequest(request, company, today);
  // The server prices a trip at the rate in force when it arrives.
  const isEstimate = request.outboxEntry && request.type === 'mileage';
  return (
    <ListRow
      icon={isNarrow ? null : REQUEST_TYPE_DETAILS[request.type].icon}
      title={title}
      subtitle={joinDetails(...details, extraDetail)}
      badges={listBadges(request)}
      value={quantity && isEstimate ? `≈ ${quantity}` : quantity}
      status={
        REQUEST_STATUS_LABELS[
          request.outboxEntry?.status ?? getDisplayStatus(request)
        ]
      }
      hasChevron={false}
      onPress={() => navigation.navigate(...getRequestRoute(request))}
      {...rowProps}
    />
  );
});
