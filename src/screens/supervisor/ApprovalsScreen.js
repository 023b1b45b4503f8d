import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ApprovalGroup} from '../../components/approvals/ApprovalGroup';
import {BulkApprovalButton} from '../../components/approvals/BulkApprovalButton';
import {BulkApprovalSheet} from '../../components/approvals/BulkApprovalSheet';
import {QueueFilters} from '../../components/approvals/QueueFilters';
import {RejectSheet} from '../../components/approvals/RejectSheet';
import {UndoBar} from '../../components/approvals/UndoBar';
import {DelegationAction} from '../../components/delegation/DelegationAction';
import {DelegationBanner} from '../../components/delegation/DelegationBanner';
import {AppText} from '../../components/ui/AppText';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useApprovalQueue} from '../../hooks/approvals/useApprovalQueue';
import {useApprovalSelection} from '../../hooks/approvals/useApprovalSelection';
import {useUndoableApprovals} from '../../hooks/approvals/useUndoableApprovals';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {selectIsOnline} from '../../store/networkSlice';
import {
  filterGroupItems,
  listGroupItems,
} from '../../utils/approvals/approvalQueue';
import {showErrorToast} from '../../utils/ui/toast';

// A group has several rows, so few of them fill the first frame.
const INITIAL_GROUP_COUNT = 2;

export function ApprovalsScreen({navigation, route}) {
  const {permissions} = useProfile();
  const isOnline = useSelector(selectIsOnline);
  const {scope = 'assigned', type, approver} = route.params ?? {};
  const filter = {scope, type, approverId: approver?.id};
  const {list, totalCount, hideRequests, restoreRequest} =
    useApprovalQueue(filter);
  const selection = useApprovalSelection();
  const {approveRequest} = useRequestActions();
  const {heldRequest, holdApproval, undoApproval} =
    useUndoableApprovals(sendApproval);
  const [expandedById, setExpandedById] = useState({});
  const [requestToReject, setRequestToReject] = useState(null);
  const [groupsToApprove, setGroupsToApprove] = useState(null);
  const selectedGroups = filterGroupItems(list.items, selection.isSelected);

  function sendApproval(request) {
    approveRequest(request).catch(({message}) => {
      restoreRequest(request);
      showErrorToast({
        message: `The approval for ${request.employeeName} was not confirmed. ${message}`,
      });
    });
  }

  function decideRequest(request, decision) {
    if (decision === 'reject') {
      setRequestToReject(request);
    } else if (isOnline) {
      hideRequests([request]);
      holdApproval(request);
    } else {
      showErrorToast({message: 'This needs a connection.'});
    }
  }

  return (
    <ScreenLayout
      title="Approvals"
      isScrollable={false}
      headerAction={
        permissions.includes('delegateApprovals') && <DelegationAction />
      }
      footer={
        (heldRequest || list.items.length > 0) && (
          <>
            {heldRequest && (
              <UndoBar
                request={heldRequest}
                onUndo={() =>
                  undoApproval(heldRequest) && restoreRequest(heldRequest)
                }
              />
            )}
            <BulkApprovalButton
              selectedCount={listGroupItems(selectedGroups).length}
              onPress={() => setGroupsToApprove(selectedGroups)}
            />
          </>
        )
      }>
      <PagedList
        list={list}
        initialItemCount={INITIAL_GROUP_COUNT}
        renderItem={group => (
          <ApprovalGroup
            group={group}
            filter={filter}
            isExpanded={expandedById[group.id] ?? group.requests !== null}
            selection={selection}
            onExpandedChange={isExpanded =>
              setExpandedById(flags => ({...flags, [group.id]: isExpanded}))
            }
            onDecide={decideRequest}
          />
        )}
        getGroupKey={group => group.id}
        header={
          <>
            <DelegationBanner />
            <QueueFilters
              scope={scope}
              approver={approver}
              type={type}
              totalCount={totalCount}
              onChange={navigation.setParams}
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
            Swipe a request right to approve, left to reject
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
      {groupsToApprove && (
        <BulkApprovalSheet
          groups={groupsToApprove}
          onApproved={hideRequests}
          onClose={() => setGroupsToApprove(null)}
        />
      )}
    </ScreenLayout>
  );
}
