import {PersonEditor} from '../../components/people/PersonEditor';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {peopleEndpoints} from '../../services/people.service';

export function PersonFormScreen({route}) {
  const id = route.params?.id;
  const query = useCachedQuery(peopleEndpoints.getPerson, id, {skip: !id});
  return id && !query.data ? (
    <ScreenLayout title="Edit person">
      <QueryBoundary query={query} />
    </ScreenLayout>
  ) : (
    <PersonEditor person={query.data} />
  );
}
