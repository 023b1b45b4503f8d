import {
  formatCount,
  formatDateNear,
  formatMoney,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {formatSignedMoney} from '../../utils/pay/payText';
import {describeMonthChange, listRunParts} from '../../utils/pay/runTotals';
import {AppText} from '../ui/AppText';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';
import {AmountHeadline} from './AmountHeadline';

export function PayRunSummary({run}) {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const parts = listRunParts(run.totals);
  return (
    <ListSection>
      <AmountHeadline
        label={`Total net pay · ${formatCount(run.employeeCount, 'person', 'people')}`}
        amount={formatMoney(run.netTotal, company)}
        caption={describeMonthChange(run, company)}>
        {run.status === 'locked' ? (
          <StatusLabel
            tone="success"
            label={`Locked ${formatDateNear(getInstantDate(run.lockedAt), today)}`}
          />
        ) : (
          <StatusLabel tone="warning" label="Draft" />
        )}
      </AmountHeadline>
      {parts.length > 1 && (
        <Stack gap="sm" padding="lg">
          {parts.map(({label, amount}) => (
            <Stack
              key={label}
              accessible
              isRow
              isWrapping
              gap="sm"
              justify="space-between">
              <AppText variant="detail">{label}</AppText>
              <AppText variant="detail" color="text">
                {formatSignedMoney(amount, company)}
              </AppText>
            </Stack>
          ))}
        </Stack>
      )}
    </ListSection>
  );
}
