import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeDelegation} from '../../utils/delegation/delegationText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {DelegationSheet} from './DelegationSheet';

/** Offers an approver a delegation for their own leave from `startDate` to `endDate`. */
export function DelegationRow({startDate, endDate}) {
  const {permissions, delegation} = useProfile();
  const {today} = useCompanyClock();
  const [isEditing, setIsEditing] = useState(false);
  if (!permissions.includes('delegateApprovals') || !(endDate >= today)) {
    return null;
  }
  return (
    <>
      <ListSection>
        <ListRow
          title="Delegate approvals"
          subtitle={
            delegation
              ? describeDelegation(delegation, today)
              : 'Let a colleague decide while you are away'
          }
          onPress={() => setIsEditing(true)}
        />
      </ListSection>
      {isEditing && (
        <DelegationSheet
          range={{startDate, endDate}}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
