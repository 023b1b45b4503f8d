import {formatCount} from '@tallyday/domain/common/format';
import {FlatList} from 'react-native';
import {useAction} from '../../hooks/common/useAction';
import {useProfile} from '../../hooks/profile/useProfile';
import {requestEndpoints} from '../../services/requests.service';
import {describeTotals} from '../../utils/approvals/approvalQueue';
import {ActionButton} from '../ui/ActionButton';
import {BottomSheet} from '../ui/BottomSheet';
import {KeyValueRow} from '../ui/KeyValueRow';
import {Hairline} from '../ui/Hairline';
import {RequestRow} from '../requests/RequestRow';

const OUTCOME_LABELS = {
  approved: {label: 'Approved', tone: 'success'},
  already_decided: {label: 'Already decided', tone: 'warning'},
  forbidden: {label: 'No longer yours', tone: 'warning'},
  not_found: {label: 'No longer yours', tone: 'warning'},
};

const UNKNOWN_OUTCOME_LABEL = {label: 'Not approved', tone: 'warning'};

/** Confirms `requests` with their total, approves them, and shows each one's outcome. */
export function BulkApprovalSheet({requests, onDecided, onClose}) {
  const {company} = useProfile();
  const [approveRequests, {data}] =
    requestEndpoints.approveRequests.useMutation();
  const [approveAll, isApproving] = useAction(async () => {
    await approveRequests(requests).unwrap();
    onDecided(requests);
  });
  const outcomes = new Map(data?.results.map(({id, outcome}) => [id, outcome]));
  const skippedRequests = requests.filter(
    ({id}) => data && outcomes.get(id) !== 'approved',
  );
  const includedRequests = requests.filter(
    request => !skippedRequests.includes(request),
  );
  return (
    <BottomSheet
      title={
        data
          ? `${includedRequests.length} of ${requests.length} approved`
          : `Approve ${formatCount(requests.length, 'request')}?`
      }
      isScrollable={false}
      onClose={onClose}
      footer={
        data ? (
          <ActionButton label="Done" onPress={onClose} />
        ) : (
          <ActionButton
            icon="check"
            label={`Approve ${requests.length}`}
            isBusy={isApproving}
            onPress={approveAll}
          />
        )
      }>
      <FlatList
        tabIndex={0}
        data={[...skippedRequests, ...includedRequests]}
        renderItem={({item}) => (
          <>
            <Hairline />
            <RequestRow
              request={item}
              extraDetail={item.employeeName}
              status={
                data &&
                (OUTCOME_LABELS[outcomes.get(item.id)] ?? UNKNOWN_OUTCOME_LABEL)
              }
              onPress={null}
            />
          </>
        )}
      />
      <Hairline />
      <KeyValueRow
        label="Total"
        value={describeTotals(includedRequests, company) || 'None'}
      />
    </BottomSheet>
  );
}
