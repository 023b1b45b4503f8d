import {formatCount} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionButton} from '../../components/ui/ActionButton';
import {ApprovalRow} from '../../components/approvals/ApprovalRow';
import {BulkApprovalSheet} from '../../components/approvals/BulkApprovalSheet';
import {RejectSheet} from '../../components/approvals/RejectSheet';
import {AppText} from '../../components/ui/AppText';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {RequestTypeFilter} from '../../components/requests/RequestTypeFilter';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useApprovalQueue} from '../../hooks/approvals/useApprovalQueue';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {selectIsOnline} from '../../store/networkSlice';

const SCOPE_OPTIONS = [
  {value: 'assigned', label: 'For me'},
  {value: 'company', label: 'Whole company'},
];

export function ApprovalsScreen({navigation, route}) {
  const {permissions} = useProfile();
  const isOnline = useSelector(selectIsOnline);
  const {scope = 'assigned', type} = route.params ?? {};
  const {list, groups, totalCount, requestsWithoutWarnings, hideRequests} =
    useApprovalQueue({scope, type});
  const {approveRequest} = useRequestActions();
  const [requestToReject, setRequestToReject] = useState(null);
  const [requestsToApprove, setRequestsToApprove] = useState(null);

  async function approveAndHide(request) {
    await approveRequest(request);
    hideRequests([request]);
  }

  const bulkButton = isOnline ? (
    <ActionButton
      icon="check"
      label={`Approve ${requestsWithoutWarnings.length} without warnings`}
      onPress={() => setRequestsToApprove(requestsWithoutWarnings)}
    />
  ) : (
    <ActionButton
      isDisabled
      icon="wifi-off"
      label="Deciding needs a connection"
    />
  );

  return (
    <ScreenLayout
      title="Approvals"
      isScrollable={false}
      footer={requestsWithoutWarnings.length > 0 && bulkButton}>
      <PagedList
        list={list}
        renderItem={request => (
          <ApprovalRow
            request={request}
            onApprove={approveAndHide}
            onReject={setRequestToReject}
          />
        )}
        getGroupKey={request => request.employeeId}
        getGroupTitle={({employeeId, employeeName}) =>
          `${employeeName} · ${formatCount(groups.get(employeeId).length, 'request')}`
        }
        header={
          <>
            {permissions.includes('administer') && (
              <SegmentedControl
                label="Queue"
                options={SCOPE_OPTIONS}
                value={scope}
                onChange={value => navigation.setParams({scope: value})}
              />
            )}
            <RequestTypeFilter
              type={type}
              totalCount={totalCount}
              onChange={value => navigation.setParams({type: value})}
            />
          </>
        }
        emptyState={
          <EmptyPlaceholder
            icon="check-circle"
            title="Nothing to approve"
            message="New requests show here as they come in."
          />
        }
        footer={
          <AppText variant="detail" align="center">
            Swipe right to approve, left to reject
          </AppText>
        }
      />
      {requestToReject && (
        <RejectSheet
          request={requestToReject}
          onRejected={() => hideRequests([requestToReject])}
          onClose={() => setRequestToReject(null)}
        />
      )}
      {requestsToApprove && (
        <BulkApprovalSheet
          requests={requestsToApprove}
          onDecided={hideRequests}
          onClose={() => setRequestsToApprove(null)}
        />
      )}
    </ScreenLayout>
  );
}
