import {useNavigation} from '@react-navigation/native';
import {formatDateRange} from '@tallyday/domain/common/format';
import {describeRequestStatus} from '../../config/requestLabels';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {getCancelLabel} from '../../utils/cancellation/cancellationText';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** Links to the cancellations of `request`, and to a new one if the server allows it. */
export function CancellationSection({request}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  return (
    <ListSection>
      {request.cancellations.map(
        ({id, status, startDate, endDate, days, reason}) => (
          <ListRow
            key={id}
            icon="slash"
            title="Cancellation"
            subtitle={joinDetails(
              days !== null && formatDateRange(startDate, endDate, today),
              reason,
            )}
            subtitleLineCount={2}
            status={describeRequestStatus(status)}
            hasChevron={false}
            onPress={() => navigation.push('RequestDetail', {id})}
          />
        ),
      )}
      {request.actions.includes('cancel') && (
        <ListRow
          icon="x-circle"
          title={getCancelLabel(request)}
          onPress={() => navigation.navigate('Cancellation', {id: request.id})}
        />
      )}
    </ListSection>
  );
}
