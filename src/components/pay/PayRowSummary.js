import {formatMonth} from '@tallyday/domain/common/format';
import {describeDerivation, formatRowAmount} from '../../utils/pay/payText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {AmountHeadline} from './AmountHeadline';

/** The total of a payslip `row`, with the salary rate that it is derived from. */
export function PayRowSummary({line, section, row}) {
  const derivation = describeDerivation(line, row);
  return (
    <ListSection footnote={derivation?.note}>
      <AmountHeadline
        label={`${row.label} · ${formatMonth(line.month)}`}
        amount={formatRowAmount(line, section, row)}
        caption={row.detail}
      />
      {derivation && (
        <ListRow
          accessible
          title={derivation.rateLabel}
          subtitle={derivation.formula}
          value={derivation.rate}
        />
      )}
    </ListSection>
  );
}
