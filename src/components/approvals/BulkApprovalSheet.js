import {formatCount} from '@tallyday/domain/common/format';
import {FlatList} from 'react-native';
import {useBulkApproval} from '../../hooks/approvals/useBulkApproval';
import {useProfile} from '../../hooks/profile/useProfile';
import {
  describeTotals,
  filterGroupItems,
  listGroupItems,
} from '../../utils/approvals/approvalQueue';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {BottomSheet} from '../ui/BottomSheet';
import {Hairline} from '../ui/Hairline';
import {KeyValueRow} from '../ui/KeyValueRow';
import {GroupSummaryRow} from './GroupSummaryRow';

const OUTCOME_LABELS = {
  approved: 'Approved',
  changed: 'Changed: check again',
  unanswered_question: 'Needs a reply',
  already_decided: 'Already decided',
  forbidden: 'No longer yours',
  not_found: 'No longer yours',
};

function describeOutcome(outcome) {
  return {
    label: OUTCOME_LABELS[outcome] ?? 'Not approved',
    tone: outcome === 'approved' ? 'success' : 'warning',
  };
}

/** Splits `groups` by outcome, the approved ones last. */
function listOutcomeGroups(groups, outcomesById) {
  const outcomes = new Set([undefined, ...Object.values(outcomesById)]);
  outcomes.delete('approved');
  return [...outcomes, 'approved'].flatMap(outcome =>
    filterGroupItems(groups, ({id}) => outcomesById[id] === outcome).map(
      group => ({...group, outcome}),
    ),
  );
}

/** Confirms the items of `groups` with their total, approves them, and shows each outcome. */
export function BulkApprovalSheet({groups, onApproved, onClose}) {
  const {company} = useProfile();
  const items = listGroupItems(groups);
  const {approveItems, isApproving, hasStarted, outcomesById} = useBulkApproval(
    items,
    onApproved,
  );
  const answeredCount = Object.keys(outcomesById).length;
  const remainingCount = items.length - answeredCount;
  const isInterrupted = hasStarted && !isApproving && remainingCount > 0;
  const countedItems = items.filter(
    ({id}) => (outcomesById[id] ?? 'approved') === 'approved',
  );

  function getTitle() {
    if (remainingCount > 0) {
      return `Approve ${formatCount(items.length, 'request')}?`;
    }
    return countedItems.length === items.length
      ? `${items.length} approved`
      : `${countedItems.length} of ${items.length} approved`;
  }

  function getButtonLabel() {
    if (isApproving) {
      return `Approving… ${answeredCount} of ${items.length}`;
    }
    return `Approve ${remainingCount}`;
  }

  return (
    <BottomSheet
      title={getTitle()}
      isScrollable={false}
      onClose={() => !isApproving && onClose()}
      footer={
        <>
          {isInterrupted && (
            <Banner
              tone="warning"
              title={`No answer for ${formatCount(remainingCount, 'request')}`}
              message="The approval may have gone through. Send it again to find out; nothing is approved twice."
            />
          )}
          {remainingCount === 0 ? (
            <ActionButton label="Done" onPress={onClose} />
          ) : (
            <ActionButton
              icon="check"
              label={getButtonLabel()}
              isBusy={isApproving}
              onPress={approveItems}
            />
          )}
        </>
      }>
      <FlatList
        tabIndex={0}
        data={listOutcomeGroups(groups, outcomesById)}
        keyExtractor={({employeeId, outcome}) => `${employeeId}:${outcome}`}
        renderItem={({item: group}) => (
          <>
            <Hairline />
            <GroupSummaryRow
              group={group}
              status={group.outcome && describeOutcome(group.outcome)}
            />
          </>
        )}
      />
      <Hairline />
      <KeyValueRow
        label="Total"
        value={
          describeTotals(countedItems, company) ||
          formatCount(countedItems.length, 'request')
        }
      />
    </BottomSheet>
  );
}
