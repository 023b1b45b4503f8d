import {formatDateWithYear} from '@tallyday/domain/common/format';
import {DatedValueRow} from '../../components/terms/DatedValueRow';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {accountEndpoints} from '../../services/account.service';
import {peopleEndpoints} from '../../services/people.service';
import {joinDetails} from '../../utils/common/text';
import {
  listCompanySubjects,
  listDatedValues,
  listPersonSubjects,
} from '../../utils/terms/datedValues';

function listItems(subjects) {
  return subjects
    .flatMap(subject =>
      listDatedValues(subject.terms).map(datedValue => ({
        id: `${datedValue.effectiveDate} ${subject.path} ${datedValue.field}`,
        subject,
        datedValue,
      })),
    )
    .sort((left, right) => right.id.localeCompare(left.id));
}

/** The dated values of the company or, with the `employeeId` param, of one person. */
export function DatedChangesScreen({route}) {
  const employeeId = route.params?.employeeId;
  const {today} = useCompanyClock();
  const [endpoint, listSubjects] = employeeId
    ? [peopleEndpoints.getPerson, listPersonSubjects]
    : [accountEndpoints.getProfile, listCompanySubjects];
  const query = useCachedQuery(endpoint, employeeId);
  return (
    <ScreenLayout title="Dated changes" isScrollable={false}>
      <PagedList
        list={query}
        items={query.data ? listItems(listSubjects(query.data)) : []}
        getGroupTitle={({datedValue: {effectiveDate}}) =>
          joinDetails(
            `From ${formatDateWithYear(effectiveDate)}`,
            effectiveDate > today && 'Upcoming',
          )
        }
        renderItem={({subject, datedValue}) => (
          <DatedValueRow subject={subject} datedValue={datedValue} />
        )}
        emptyState={
          <EmptyPlaceholder
            icon="calendar"
            title="No dated changes"
            message="The current values apply to every date."
          />
        }
      />
    </ScreenLayout>
  );
}
