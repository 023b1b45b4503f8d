import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {
  getFormRoute,
  getRequestRoute,
} from '../../utils/requests/requestRoutes';
import {ActionButton} from '../ui/ActionButton';

/** Starts the resubmission of `request`, or opens the one that is still in the outbox. */
export function ResubmitButton({request}) {
  const navigation = useNavigation();
  const {id, type} = request;
  const outboxEntry = useSelector(state =>
    selectOutboxEntries(state).find(
      ({body, status}) => body?.sourceRequestId === id && status !== 'sent',
    ),
  );
  const route = outboxEntry
    ? getRequestRoute({type, outboxEntry})
    : getFormRoute({...request, sourceRequestId: id});
  return (
    <ActionButton
      icon={outboxEntry ? 'upload-cloud' : 'edit-2'}
      variant={outboxEntry ? 'secondary' : 'primary'}
      label={outboxEntry ? 'Open unsent resubmission' : 'Edit and resubmit'}
      onPress={() => navigation.navigate(...route)}
    />
  );
}
