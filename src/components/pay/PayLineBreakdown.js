import {formatMoney, formatMonth} from '@tallyday/domain/common/format';
import {buildPayslipSections} from '@tallyday/domain/pay/payslipSections';
import {
  describePublication,
  formatRowAmount,
  listUngroupedItems,
  TAX_NOTE,
} from '../../utils/pay/payText';
import {AppText} from '../ui/AppText';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {StatusLabel} from '../ui/StatusLabel';
import {AmountHeadline} from './AmountHeadline';
import {PayItemRow} from './PayItemRow';

/** A pay line's net and sections. With `onOpenPerson` it also names the employee. */
export function PayLineBreakdown({line, onOpenRow, onOpenPerson}) {
  const {publishedAt, employeeName} = line;
  const sections = buildPayslipSections(line);
  return (
    <>
      <ListSection>
        <AmountHeadline
          label={`Net pay · ${formatMonth(line.month)}`}
          amount={formatMoney(line.net, line)}
          caption={describePublication(line)}>
          {!publishedAt && (
            <StatusLabel label="Draft, not published" tone="warning" />
          )}
        </AmountHeadline>
        {onOpenPerson && (
          <ListRow
            leading={<InitialsAvatar name={employeeName} />}
            title={employeeName}
            subtitle={
              line.baseSalary > 0
                ? `${formatMoney(line.baseSalary, line)} a month`
                : 'No salary'
            }
            onPress={onOpenPerson}
          />
        )}
      </ListSection>
      {sections.map(section => (
        <ListSection key={section.title} title={section.title}>
          {section.rows.map(row => (
            <ListRow
              key={row.key}
              accessible
              title={row.label}
              subtitle={row.detail}
              value={formatRowAmount(line, section, row)}
              onPress={row.items.length > 0 ? () => onOpenRow(row) : undefined}
            />
          ))}
        </ListSection>
      ))}
      <ListSection title="Other items">
        {listUngroupedItems(line, sections).map((item, index) => (
          <PayItemRow key={index} line={line} item={item} />
        ))}
      </ListSection>
      <AppText variant="caption" align="center">
        {TAX_NOTE}
      </AppText>
    </>
  );
}
