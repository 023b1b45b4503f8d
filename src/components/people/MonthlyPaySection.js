import {formatMoney} from '@tallyday/domain/common/format';
import {useProfile} from '../../hooks/profile/useProfile';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';

export function MonthlyPaySection({person, footnote}) {
  const {company} = useProfile();
  return (
    <ListSection title="Monthly pay" footnote={footnote}>
      <KeyValueRow
        label="Base salary"
        value={formatMoney(person.baseSalary, company)}
      />
      <KeyValueRow
        label="Allowances"
        value={formatMoney(person.monthlyAllowances, company)}
      />
    </ListSection>
  );
}
