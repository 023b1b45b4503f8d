import {useMemo} from 'react';
import {useProfile} from '../../hooks/profile/useProfile';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {summarizeItems} from '../../utils/approvals/approvalQueue';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';

/** One person's name, with the count and the totals of their `group`. Other props go to `ListRow`. */
export function GroupSummaryRow({group, ...rowProps}) {
  const {company} = useProfile();
  const {details, amountText} = useMemo(
    () => summarizeItems(group.items, company),
    [group.items, company],
  );
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      {...rowProps}
      title={group.employeeName}
      subtitle={joinDetails(isNarrow && amountText, details)}
      value={isNarrow ? null : amountText}
    />
  );
}
