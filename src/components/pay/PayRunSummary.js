import {
  formatCount,
  formatDateNear,
  formatMoney,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListSection} from '../ui/ListSection';
import {StatusLabel} from '../ui/StatusLabel';
import {AmountHeadline} from './AmountHeadline';

export function PayRunSummary({run}) {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  return (
    <ListSection>
      <AmountHeadline
        label={`Total net pay · ${formatCount(run.employeeCount, 'person', 'people')}`}
        amount={formatMoney(run.netTotal, company)}>
        {run.status === 'locked' ? (
          <StatusLabel
            tone="success"
            label={`Locked ${formatDateNear(getInstantDate(run.lockedAt), today)}`}
          />
        ) : (
          <StatusLabel tone="warning" label="Draft" />
        )}
      </AmountHeadline>
    </ListSection>
  );
}
