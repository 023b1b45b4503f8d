import {formatRowAmount} from '../../utils/pay/payText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** A `section` of `buildPayslipSections`. `getRowAction(row)` returns its `onPress`, if any. */
export function PaySection({line, section, action, getRowAction}) {
  return (
    <ListSection title={section.title} action={action}>
      {section.rows.map(row => (
        <ListRow
          key={row.key}
          accessible
          title={row.label}
          subtitle={row.detail}
          value={formatRowAmount(line, section, row)}
          onPress={getRowAction(row)}
        />
      ))}
    </ListSection>
  );
}
