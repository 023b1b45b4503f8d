import {
  formatDateNear,
  formatInstantTime,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {AppText} from '../../components/ui/AppText';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {Stack} from '../../components/ui/Stack';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {auditEndpoints} from '../../services/audit.service';
import {joinDetails} from '../../utils/common/text';

function AuditEventRow({event, hasEmployeeName}) {
  return (
    <Stack accessible gap="xs" padding="md">
      <AppText variant="strong">
        {hasEmployeeName
          ? `${event.summary} for ${event.employeeName}`
          : event.summary}
      </AppText>
      {event.changes.map(({field, description}) => (
        <AppText key={field} variant="detail">
          {description}
        </AppText>
      ))}
      <AppText variant="detail" color="tertiary">
        {joinDetails(
          `By ${event.actorName}`,
          formatInstantTime(event.createdAt),
        )}
      </AppText>
    </Stack>
  );
}

/** The audit log of the company or, with the `employeeId` param, of one person. */
export function HistoryScreen({route}) {
  const employeeId = route.params?.employeeId;
  const {today} = useCompanyClock();
  const list = useCachedList(auditEndpoints.listAuditEvents, {employeeId});
  return (
    <ScreenLayout title="History" isScrollable={false}>
      <PagedList
        list={list}
        getGroupTitle={event =>
          formatDateNear(getInstantDate(event.createdAt), today)
        }
        renderItem={event => (
          <AuditEventRow
            event={event}
            hasEmployeeName={
              !employeeId &&
              event.employeeId !== null &&
              event.subjectType !== 'person'
            }
          />
        )}
        emptyState={
          <EmptyPlaceholder
            icon="clock"
            title="No changes yet"
            message="Each change shows here, with who made it and when. Only HR can see it."
          />
        }
      />
    </ScreenLayout>
  );
}
