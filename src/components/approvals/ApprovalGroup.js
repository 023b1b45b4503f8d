import {Fragment} from 'react';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {approvalEndpoints} from '../../services/approvals.service';
import {FeatherIcon} from '../ui/FeatherIcon';
import {Hairline} from '../ui/Hairline';
import {QueryBoundary} from '../ui/QueryBoundary';
import {TextAction} from '../ui/TextAction';
import {ApprovalRow} from './ApprovalRow';
import {GroupSummaryRow} from './GroupSummaryRow';
import {SELECTION_CONTENT_STYLE, SelectionRow} from './SelectionRow';

// A request without an item is not in the group's total, so it has no row.
function GroupRows({items, requests, ...rowProps}) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return requests
    .filter(({id}) => itemsById.has(id))
    .map(request => (
      <Fragment key={request.id}>
        <Hairline />
        <ApprovalRow
          {...rowProps}
          request={request}
          item={itemsById.get(request.id)}
          // The heading's checkbox selects an only request.
          hasCheckbox={items.length > 1}
        />
      </Fragment>
    ));
}

function FetchedGroupRows({filter, ...rowProps}) {
  const list = useCachedList(approvalEndpoints.listPersonApprovals, filter);
  return (
    <QueryBoundary query={list} hasBanner={false}>
      {() => (
        <>
          <GroupRows {...rowProps} requests={list.items} />
          {list.hasNextPage && (
            <>
              <Hairline />
              <TextAction
                label="Show more"
                isDisabled={!list.canLoadNextPage}
                onPress={list.loadNextPage}
              />
            </>
          )}
        </>
      )}
    </QueryBoundary>
  );
}

/** One person's heading and, if `isExpanded`, their requests in the queue of `filter`. */
export function ApprovalGroup({
  group,
  filter,
  isExpanded,
  selection,
  onExpandedChange,
  onDecide,
}) {
  const {employee} = useProfile();
  const {employeeId, employeeName, approverId, approverName} = group;
  const {items, requests} = group;
  const rowProps = {
    items,
    selection,
    onDecide(request, decision) {
      // A refetch must not collapse the group that is being worked on.
      onExpandedChange(true);
      onDecide(request, decision);
    },
  };
  return (
    <>
      <SelectionRow
        label={employeeName}
        items={items}
        isSelected={selection.isSelected}
        onToggle={selection.toggleItems}>
        <GroupSummaryRow
          group={group}
          aria-expanded={isExpanded}
          badges={
            approverId === (filter.approverId ?? employee.id)
              ? []
              : [{label: `For ${approverName}`}]
          }
          trailing={
            <FeatherIcon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="tertiary"
            />
          }
          hasChevron={false}
          style={SELECTION_CONTENT_STYLE}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </SelectionRow>
      {isExpanded &&
        (requests ? (
          <GroupRows {...rowProps} requests={requests} />
        ) : (
          <FetchedGroupRows {...rowProps} filter={{...filter, employeeId}} />
        ))}
    </>
  );
}
