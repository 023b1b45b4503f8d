import {
  formatCount,
  formatDecimal,
  formatMoney,
  formatMonth,
} from '@tallyday/domain/common/format';
import {useProfile} from '../../hooks/profile/useProfile';
import {Banner} from '../ui/Banner';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';

export function LockRunSheet({run, onConfirm, onClose}) {
  const {company} = useProfile();
  const {pendingRequestCount, noSalaryCount} = run.review;
  return (
    <ConfirmSheet
      title={`Lock ${formatMonth(run.month)}?`}
      message="Everyone gets their payslip straight away. This month and earlier ones can then no longer be run or changed."
      confirmLabel="Lock month"
      onConfirm={() => onConfirm(run)}
      onClose={onClose}>
      <ListSection>
        <KeyValueRow label="People" value={formatDecimal(run.employeeCount)} />
        <KeyValueRow
          label="Total net pay"
          value={formatMoney(run.netTotal, company)}
        />
      </ListSection>
      {pendingRequestCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(pendingRequestCount, 'request is', 'requests are')} still pending`}
          message="Anything approved after the lock waits for the next run."
        />
      )}
      {noSalaryCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(noSalaryCount, 'person has', 'people have')} no salary`}
          message="Base pay is not carried over to a later run."
        />
      )}
    </ConfirmSheet>
  );
}
