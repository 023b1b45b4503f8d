import {formatDate, formatDecimal} from '@tallyday/domain/common/format';
import {useMemo, useState} from 'react';
import {
  addOnTimeCount,
  listCountMetrics,
  STATUS_SERIES,
} from '../../utils/attendance/statusCounts';
import {joinDetails} from '../../utils/common/text';
import {StatusLegend} from '../attendance/StatusLegend';
import {BottomSheet} from '../ui/BottomSheet';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';
import {Stack} from '../ui/Stack';
import {DailyChart} from './DailyChart';

const listCountedSeries = day =>
  STATUS_SERIES.filter(({field}) => day[field] > 0);

function describeCounts(day) {
  return joinDetails(
    ...listCountedSeries(day).map(
      ({field, label}) => `${formatDecimal(day[field])} ${label.toLowerCase()}`,
    ),
  );
}

/** The month's chart and totals, with a sheet that has each day's figures as text. */
export function MonthAttendance({monthName, summary}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const days = useMemo(
    () =>
      summary.dailyCounts
        .map(addOnTimeCount)
        .filter(day => listCountedSeries(day).length > 0),
    [summary.dailyCounts],
  );
  const openSheet = () => setIsSheetOpen(true);

  if (days.length === 0) {
    return (
      <ListSection title="Attendance">
        <EmptyPlaceholder
          icon="bar-chart-2"
          title="No attendance yet"
          message="It appears as people clock in."
        />
      </ListSection>
    );
  }
  return (
    <>
      <ListSection
        title="Attendance"
        action={{label: 'By day', onPress: openSheet}}
        footnote="Everyone's days. Present includes late.">
        <Stack>
          <DailyChart days={days} />
          <StatusLegend items={STATUS_SERIES} />
        </Stack>
        <MetricPanel
          metrics={listCountMetrics(
            summary,
            ['present', 'late', 'absent', 'leave'],
            openSheet,
          )}
        />
      </ListSection>
      {isSheetOpen && (
        <BottomSheet
          title={`${monthName} by day`}
          onClose={() => setIsSheetOpen(false)}>
          <ListSection>
            {[...days].reverse().map(day => (
              <ListRow
                key={day.date}
                accessible
                tabIndex={0}
                title={formatDate(day.date)}
                subtitle={describeCounts(day)}
              />
            ))}
          </ListSection>
        </BottomSheet>
      )}
    </>
  );
}
