import {OVERDUE_DAY_COUNT} from '@tallyday/domain/approvals/waitingTime';
import {formatCount} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {approvalEndpoints} from '../../services/approvals.service';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {OptionSheet} from '../ui/OptionSheet';

const ALL_APPROVERS = {value: null, label: 'All approvers'};
const MAX_BADGE_COUNT = 3;

const describeOverdue = ({overdueCount}) =>
  overdueCount > 0 && `${overdueCount} over ${OVERDUE_DAY_COUNT} days old`;

function listOverdueBadges(approvers) {
  const labels = approvers
    .filter(describeOverdue)
    .map(approver => `${approver.approverName}: ${describeOverdue(approver)}`);
  const omittedCount = labels.length - MAX_BADGE_COUNT;
  return labels
    .slice(0, MAX_BADGE_COUNT)
    .concat(omittedCount > 0 ? `${omittedCount} more` : [])
    .map(label => ({label, tone: 'warning'}));
}

/** Narrows the company's queue to `approver`, which is `{id, name}`, or undefined for all. */
export function ApproverFilter({approver, onChange}) {
  const query = useCachedQuery(approvalEndpoints.listApprovers);
  const [isChoosing, setIsChoosing] = useState(false);
  const approvers = query.data?.items ?? [];
  const options = approvers.map(item => ({
    value: item.approverId,
    label: item.approverName,
    subtitle: joinDetails(
      formatCount(item.requestCount, 'request'),
      describeOverdue(item),
    ),
  }));
  return (
    <>
      <ListSection>
        <ListRow
          title={approver?.name ?? ALL_APPROVERS.label}
          icon="filter"
          badges={listOverdueBadges(
            approvers.filter(
              ({approverId}) => !approver || approverId === approver.id,
            ),
          )}
          onPress={() => setIsChoosing(true)}
        />
      </ListSection>
      {isChoosing && (
        <OptionSheet
          title="Approver"
          options={query.data ? [ALL_APPROVERS, ...options] : []}
          value={approver?.id ?? null}
          query={query}
          onSelect={(id, {label}) =>
            onChange(id ? {id, name: label} : undefined)
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
