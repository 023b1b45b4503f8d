import {useNavigation} from '@react-navigation/native';
import {getTargetNoun} from '../../utils/cancellation/cancellationText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {CancellationEffect} from './CancellationEffect';

/** What a cancellation would change while it is pending, and the link to its target. */
export function CancellationTarget({request}) {
  const navigation = useNavigation();
  const {id, status, targetRequestId, targetType, canViewTarget} = request;
  return (
    <>
      {status === 'pending' && (
        <CancellationEffect title="Once approved" id={id} />
      )}
      <ListSection>
        {canViewTarget && (
          <ListRow
            icon="link"
            title={`View the ${getTargetNoun(targetType)}`}
            onPress={() =>
              navigation.push('RequestDetail', {id: targetRequestId})
            }
          />
        )}
      </ListSection>
    </>
  );
}
