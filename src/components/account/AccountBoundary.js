import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {accountEndpoints} from '../../services/account.service';
import {QueryBoundary} from '../ui/QueryBoundary';
import {ScreenLayout} from '../ui/ScreenLayout';

/** Renders the screen `children(account)` once `GET /me/account` has loaded. */
export function AccountBoundary({title, children}) {
  const query = useCachedQuery(accountEndpoints.getAccount);
  return query.data ? (
    children(query.data)
  ) : (
    <ScreenLayout title={title}>
      <QueryBoundary query={query} />
    </ScreenLayout>
  );
}
