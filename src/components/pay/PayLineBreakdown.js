import {formatMoney, formatMonth} from '@tallyday/domain/common/format';
import {
  ADJUSTMENTS_TITLE,
  buildPayslipSections,
} from '@tallyday/domain/pay/payslipSections';
import {
  describePublication,
  listUngroupedItems,
  TAX_NOTE,
} from '../../utils/pay/payText';
import {AppText} from '../ui/AppText';
import {ListSection} from '../ui/ListSection';
import {StatusLabel} from '../ui/StatusLabel';
import {AmountHeadline} from './AmountHeadline';
import {DraftAdjustments} from './DraftAdjustments';
import {PayItemRow} from './PayItemRow';
import {PayLineLinks} from './PayLineLinks';
import {PaySection} from './PaySection';

/** A pay line's net and sections. `isAdministration` adds HR's links. */
export function PayLineBreakdown({line, isAdministration, onOpenRow}) {
  const isDraft = !line.publishedAt;
  const sections = buildPayslipSections(line);
  const adjustmentSection = sections.find(
    ({title}) => title === ADJUSTMENTS_TITLE,
  );
  return (
    <>
      <ListSection>
        <AmountHeadline
          label={`Net pay · ${formatMonth(line.month)}`}
          amount={formatMoney(line.net, line)}
          caption={describePublication(line)}>
          {isDraft && (
            <StatusLabel label="Draft, not published" tone="warning" />
          )}
        </AmountHeadline>
      </ListSection>
      {sections.map(section =>
        isDraft && section === adjustmentSection ? (
          <DraftAdjustments key={section.title} line={line} section={section} />
        ) : (
          <PaySection
            key={section.title}
            line={line}
            section={section}
            getRowAction={row =>
              row.items.length > 0 ? () => onOpenRow(row) : undefined
            }
          />
        ),
      )}
      {isDraft && !adjustmentSection && <DraftAdjustments line={line} />}
      <ListSection title="Other items">
        {listUngroupedItems(line, sections).map((item, index) => (
          <PayItemRow key={index} line={line} item={item} />
        ))}
      </ListSection>
      {isAdministration && <PayLineLinks line={line} />}
      <AppText variant="caption" align="center">
        {TAX_NOTE}
      </AppText>
    </>
  );
}
