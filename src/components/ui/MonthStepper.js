import {addMonths} from '@tallyday/domain/common/dates';
import {formatMonth} from '@tallyday/domain/common/format';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconAction} from './IconAction';
import {Stack} from './Stack';

export function MonthStepper({month, maxMonth, onChange}) {
  return (
    <Card>
      <Stack isRow justify="space-between">
        <IconAction
          icon="chevron-left"
          size={20}
          label="Previous month"
          onPress={() => onChange(addMonths(month, -1))}
        />
        <AppText variant="button" aria-live="polite">
          {formatMonth(month)}
        </AppText>
        <IconAction
          icon="chevron-right"
          size={20}
          label="Next month"
          isDisabled={month >= maxMonth}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Stack>
    </Card>
  );
}
