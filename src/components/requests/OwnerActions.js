import {useNavigation} from '@react-navigation/native';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {getFormRoute} from '../../utils/requests/requestRoutes';
import {ConfirmButton} from '../ui/ConfirmButton';
import {ResubmitButton} from './ResubmitButton';

function canResubmit({type, actions}) {
  return (
    actions.includes('resubmit') && Boolean(getRequestDescriptor(type).Form)
  );
}

export function hasOwnerActions(request) {
  return (
    canResubmit(request) ||
    request.actions.includes('withdraw') ||
    Boolean(getRequestDescriptor(request.type).OwnerShortcuts)
  );
}

export function OwnerActions({request}) {
  const navigation = useNavigation();
  const {withdrawRequest} = useRequestActions();
  const {Form, OwnerShortcuts} = getRequestDescriptor(request.type);
  const openForm = fields => navigation.navigate(...getFormRoute(fields));
  if (canResubmit(request)) {
    return <ResubmitButton request={request} />;
  }
  return (
    <>
      {OwnerShortcuts && (
        <OwnerShortcuts request={request} onOpenForm={openForm} />
      )}
      {request.actions.includes('withdraw') && (
        <ConfirmButton
          label="Withdraw"
          title="Withdraw this request?"
          message={`It leaves your approver's queue.${Form ? ' You can edit it and send it again.' : ''}`}
          onConfirm={() => withdrawRequest(request)}
        />
      )}
    </>
  );
}
