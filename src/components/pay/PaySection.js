import {formatRowAmount} from '../../utils/pay/payText';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';

// An explanation of several lines takes the full width, below its amount.
function ExplainedRow({title, subtitle, value}) {
  return (
    <Stack
      accessible
      gap="xs"
      style={{paddingHorizontal: 14, paddingVertical: 12}}>
      <Stack isRow gap="md" align="flex-start">
        <AppText variant="strong" style={{flex: 1}}>
          {title}
        </AppText>
        <AppText variant="strong">{value}</AppText>
      </Stack>
      <AppText variant="detail">{subtitle}</AppText>
    </Stack>
  );
}

/** A `section` of `buildPayslipSections`. `getRowAction(row)` returns its `onPress`, if any. */
export function PaySection({line, section, action, getRowAction}) {
  return (
    <ListSection title={section.title} action={action}>
      {section.rows.map(row => {
        const Row = row.detail?.includes('\n') ? ExplainedRow : ListRow;
        return (
          <Row
            key={row.key}
            accessible
            title={row.label}
            subtitle={row.detail}
            value={formatRowAmount(line, section, row)}
            onPress={getRowAction(row)}
          />
        );
      })}
    </ListSection>
  );
}
