import {useEffect} from 'react';
import {LeaveOnBehalfForm} from '../../components/leave/LeaveOnBehalfForm';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {peopleEndpoints} from '../../services/people.service';
import {getFormRoute} from '../../utils/requests/requestRoutes';

const TITLE = 'Add leave';

/** Enters leave for the route's `employeeId`, from its optional `date`. */
export function LeaveOnBehalfScreen({navigation, route}) {
  const {employeeId, date} = route.params;
  const isOwn = useProfile().employee.id === employeeId;
  const query = useCachedQuery(peopleEndpoints.getPerson, employeeId);

  // HR's own leave needs approval like anyone's.
  useEffect(() => {
    if (isOwn) {
      navigation.replace(...getFormRoute({type: 'leave', startDate: date}));
    }
  }, [isOwn, navigation, date]);

  return query.data && !isOwn ? (
    <LeaveOnBehalfForm title={TITLE} person={query.data} date={date} />
  ) : (
    <ScreenLayout title={TITLE}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </ScreenLayout>
  );
}
