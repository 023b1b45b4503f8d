import {useNavigation} from '@react-navigation/native';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {getFormRoute} from '../../utils/requests/requestRoutes';
import {buildNextLeg, buildRepeatTrip} from '../../utils/mileage/tripValues';
import {ActionButton} from '../ui/ActionButton';
import {ConfirmButton} from '../ui/ConfirmButton';
import {Stack} from '../ui/Stack';

export function hasOwnerActions({type, status}) {
  return type === 'mileage' || status !== 'approved';
}

export function OwnerActions({request}) {
  const navigation = useNavigation();
  const {withdrawRequest} = useRequestActions();
  const openForm = fields => navigation.navigate(...getFormRoute(fields));
  if (request.status === 'rejected' || request.status === 'withdrawn') {
    return (
      <ActionButton
        icon="edit-2"
        label="Edit and resubmit"
        onPress={() => openForm(request)}
      />
    );
  }
  return (
    <>
      {request.type === 'mileage' && (
        <Stack isRow gap="md" align="stretch">
          <ActionButton
            isStretched
            variant="secondary"
            icon="repeat"
            label="Repeat"
            onPress={() => openForm(buildRepeatTrip(request))}
          />
          <ActionButton
            isStretched
            variant="secondary"
            icon="corner-down-right"
            label="Next leg"
            onPress={() => openForm(buildNextLeg(request))}
          />
        </Stack>
      )}
      {request.status === 'pending' && (
        <ConfirmButton
          label="Withdraw"
          title="Withdraw this request?"
          message="It leaves your approver's queue. You can edit it and send it again."
          onConfirm={() => withdrawRequest(request)}
        />
      )}
    </>
  );
}
