import {DecisionButtons} from '../../components/approvals/DecisionButtons';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {
  hasOwnerActions,
  OwnerActions,
} from '../../components/requests/OwnerActions';
import {RequestDetails} from '../../components/requests/RequestDetails';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {requestEndpoints} from '../../services/requests.service';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';

export function RequestDetailScreen({route}) {
  const {employee} = useProfile();
  const query = useCachedQuery(requestEndpoints.getRequest, route.params.id);
  const request = query.data;
  const canDecide = request?.actions.includes('approve');
  const ownerActions = request?.employeeId === employee.id &&
    hasOwnerActions(request) && <OwnerActions request={request} />;
  return (
    <ScreenLayout
      title={
        request
          ? `${getRequestDescriptor(request.type).label} request`
          : 'Request'
      }
      onRefresh={query.refetch}
      footer={canDecide ? <DecisionButtons request={request} /> : ownerActions}>
      <QueryBoundary query={query}>
        {() => <RequestDetails request={request} />}
      </QueryBoundary>
      {canDecide && ownerActions}
    </ScreenLayout>
  );
}
