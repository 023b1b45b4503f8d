import {DecisionButtons} from '../../components/approvals/DecisionButtons';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {
  hasOwnerActions,
  OwnerActions,
} from '../../components/requests/OwnerActions';
import {RequestDetails} from '../../components/requests/RequestDetails';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {REQUEST_TYPE_DETAILS} from '../../config/requestLabels';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {requestEndpoints} from '../../services/requests.service';

export function RequestDetailScreen({route}) {
  const {employee} = useProfile();
  const query = useCachedQuery(requestEndpoints.getRequest, route.params.id);
  const request = query.data;
  const ownerActions = request?.employeeId === employee.id &&
    hasOwnerActions(request) && <OwnerActions request={request} />;
  return (
    <ScreenLayout
      title={
        request
          ? `${REQUEST_TYPE_DETAILS[request.type].label} request`
          : 'Request'
      }
      onRefresh={query.refetch}
      footer={
        request?.canDecide ? (
          <DecisionButtons request={request} />
        ) : (
          ownerActions
        )
      }>
      <QueryBoundary query={query}>
        {() => <RequestDetails request={request} />}
      </QueryBoundary>
      {request?.canDecide && ownerActions}
    </ScreenLayout>
  );
}
