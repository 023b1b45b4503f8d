import {formatMonthName} from '@tallyday/domain/common/format';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';

/** Explains why the pay run screen lists no line. */
export function PayLinesPlaceholder({month, run, isClosed}) {
  const monthName = formatMonthName(month);
  if (!run) {
    return isClosed ? (
      <EmptyPlaceholder icon="layers" title={`No run for ${monthName}`} />
    ) : (
      <EmptyPlaceholder
        icon="layers"
        title={`${monthName} has not been run`}
        message="Run it to get a draft from salaries and approved requests. Staff see nothing until you lock it."
      />
    );
  }
  return run.employeeCount === 0 ? (
    <EmptyPlaceholder
      icon="users"
      title="Nobody to pay"
      message={`Nobody was employed in ${monthName}. Check the join dates in People.`}
    />
  ) : (
    <EmptyPlaceholder
      icon="search"
      title="Nobody matches"
      message="Try another spelling of the name."
    />
  );
}
