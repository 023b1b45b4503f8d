import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {RequestRow} from '../../components/requests/RequestRow';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useRequestList} from '../../hooks/requests/useRequestList';

/** The requests behind a dashboard figure, or all of one team member's. */
export function TeamRequestsScreen({route}) {
  const {title, filters} = route.params;
  return (
    <ScreenLayout title={title} isScrollable={false}>
      <PagedList
        list={useRequestList(filters)}
        renderItem={request => (
          <RequestRow
            request={request}
            extraDetail={!filters.employeeId && request.employeeName}
          />
        )}
        emptyState={
          <EmptyPlaceholder
            icon="file-text"
            title="No requests"
            message="There is nothing to show here yet."
          />
        }
      />
    </ScreenLayout>
  );
}
