import {useState} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {ActionButton} from '../ui/ActionButton';
import {Stack} from '../ui/Stack';
import {RejectSheet} from './RejectSheet';

export function DecisionButtons({request}) {
  const [approveRequest, isApproving] = useAction(
    useRequestActions().approveRequest,
  );
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <Stack isRow gap="md" align="stretch">
      <ActionButton
        isStretched
        variant="danger"
        label="Reject"
        isDisabled={isApproving}
        onPress={() => setIsRejecting(true)}
      />
      <ActionButton
        isStretched
        label="Approve"
        isBusy={isApproving}
        onPress={() => approveRequest(request)}
      />
      {isRejecting && (
        <RejectSheet request={request} onClose={() => setIsRejecting(false)} />
      )}
    </Stack>
  );
}
