import {useDispatch} from 'react-redux';
import {ActionButton} from '../../components/ui/ActionButton';
import {ActivationControl} from '../../components/people/ActivationControl';
import {EntitlementSection} from '../../components/leave/EntitlementSection';
import {OpeningDistanceSection} from '../../components/mileage/OpeningDistanceSection';
import {InvitationRow} from '../../components/people/InvitationRow';
import {PersonDetails} from '../../components/people/PersonDetails';
import {
  getInvitationStatus,
  getPersonStatus,
} from '../../utils/people/personStatus';
import {HistorySection} from '../../components/terms/HistorySection';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {PersonHeading} from '../../components/people/PersonHeading';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useInvitationPolling} from '../../hooks/people/useInvitationPolling';
import {api} from '../../services/api';
import {peopleEndpoints} from '../../services/people.service';
import {listPersonSubjects} from '../../utils/terms/datedValues';

export function PersonScreen({navigation, route}) {
  const {id} = route.params;
  const dispatch = useDispatch();
  const query = useCachedQuery(peopleEndpoints.getPerson, id);
  useInvitationPolling(query, [query.data]);

  function refreshScreen() {
    // Refetches the entitlements and the company's schedule.
    dispatch(api.util.invalidateTags(['Settings']));
    return query.refetch();
  }

  return (
    <ScreenLayout
      title="Person"
      onRefresh={refreshScreen}
      footer={
        query.data && (
          <ActionButton
            icon="edit-2"
            label="Edit"
            onPress={() => navigation.navigate('PersonForm', {id})}
          />
        )
      }>
      <QueryBoundary query={query}>
        {person => (
          <>
            <PersonHeading
              name={person.name}
              subtitle={person.email}
              status={getPersonStatus(person)}
            />
            <ListSection>
              {getInvitationStatus(person) && <InvitationRow person={person} />}
              <ListRow
                icon="calendar"
                title="Attendance and requests"
                onPress={() =>
                  navigation.navigate('TeamMember', {employeeId: id})
                }
              />
            </ListSection>
            <PersonDetails person={person} />
            <EntitlementSection employeeId={id} />
            <OpeningDistanceSection employeeId={id} />
            <HistorySection
              employeeId={id}
              subjects={listPersonSubjects(person)}
            />
            <ActivationControl person={person} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
