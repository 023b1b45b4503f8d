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
      message="Everyone gets their payslip straight away. It never changes: a later difference is paid with the next run."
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
          message="A salary that you back-date later is paid as a correction."
        />
      )}
    </ConfirmSheet>
  );
}
