import {CancellationForm} from '../../components/cancellation/CancellationForm';
import {RequestRow} from '../../components/requests/RequestRow';
import {ListSection} from '../../components/ui/ListSection';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {requestEndpoints} from '../../services/requests.service';

/** Cancels the request of the route's `id`. An optional `date` preselects that day of leave. */
export function CancellationScreen({route}) {
  const {id, date} = route.params;
  const query = useCachedQuery(requestEndpoints.getRequest, id);
  return query.data ? (
    <CancellationForm target={query.data} date={date}>
      <ListSection>
        <RequestRow request={query.data} onPress={undefined} />
      </ListSection>
    </CancellationForm>
  ) : (
    <ScreenLayout title="Cancel request">
      <QueryBoundary query={query} />
    </ScreenLayout>
  );
}
