import {getIsoWeekday} from '@tallyday/domain/common/dates';
import {formatDate, formatFullDate} from '@tallyday/domain/common/format';
import {WEEKDAY_NAMES} from '@tallyday/domain/schedules/weekdays';
import {daysInWeek} from 'date-fns/constants';
import styled from 'styled-components/native';
import {
  DAY_STATUSES,
  describeDayStatus,
  describeMissingPunch,
} from '../../utils/attendance/attendanceLabels';
import {FLAG_BADGES} from '../../utils/attendance/punchEvidence';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {ListSection} from '../ui/ListSection';
import {PressTarget} from '../ui/PressTarget';
import {Stack} from '../ui/Stack';
import {StatusLegend} from './StatusLegend';

const COLUMN_WIDTH = `${100 / daysInWeek}%`;

const EmptyCell = styled.View`
  width: ${COLUMN_WIDTH};
`;

// The border is the gap between cells, so the gap is part of the touch target.
const Cell = styled(PressTarget)`
  width: ${COLUMN_WIDTH};
  align-items: center;
  min-height: 46px;
  padding: ${({theme}) => theme.spacing.xs}px 0;
  border: 2px solid
    ${({theme, $isSelected}) => ($isSelected ? theme.tones.accent.dot : theme.colors.surface)};
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme, $tone}) => ($tone ? theme.tones[$tone].tint : theme.colors.surface)};
`;

/** Returns rows of seven from Monday, with undefined outside the month. */
function splitIntoWeeks(days) {
  const offset = getIsoWeekday(days[0].date) - 1;
  return Array.from(
    {length: Math.ceil((offset + days.length) / daysInWeek)},
    (_, weekIndex) =>
      WEEKDAY_NAMES.map(
        (name, index) => days[weekIndex * daysInWeek + index - offset],
      ),
  );
}

function findMarker(day) {
  const {records, missingPunchCount} = day;
  if (records.some(punch => punch.errorMessage)) {
    return {label: 'Not sent', icon: 'alert-circle', tone: 'danger'};
  }
  if (records.some(punch => punch.isWaiting)) {
    return {label: FLAG_BADGES.isWaiting.label, icon: 'upload-cloud'};
  }
  return missingPunchCount > 0
    ? {
        label: describeMissingPunch(day),
        icon: 'alert-triangle',
        tone: 'warning',
      }
    : null;
}

function DayCell({day, isSelected, onSelect}) {
  const status = describeDayStatus(day);
  const marker = findMarker(day);
  const icon = (marker ?? status)?.icon;
  const color = status?.tone ?? 'tertiary';
  return (
    <Cell
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatFullDate(day.date), status?.label, marker?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(day.date)}
      $isSelected={isSelected}
      $tone={status?.tone}>
      <AppText variant={status ? 'button' : 'body'} color={color}>
        {formatDate(day.date, 'd')}
      </AppText>
      {icon && (
        <FeatherIcon name={icon} size={12} color={marker?.tone ?? color} />
      )}
    </Cell>
  );
}

export function MonthCalendar({days, selectedDate, onSelect}) {
  return (
    <ListSection>
      <Stack role="radiogroup" aria-label="Day" padding="sm">
        <Stack aria-hidden isRow>
          {WEEKDAY_NAMES.map(name => (
            <Stack key={name} flex={1} padding="xs">
              <AppText variant="caption" align="center">
                {name[0]}
              </AppText>
            </Stack>
          ))}
        </Stack>
        {splitIntoWeeks(days).map((week, weekIndex) => (
          <Stack key={weekIndex} isRow align="stretch">
            {week.map((day, index) =>
              day ? (
                <DayCell
                  key={index}
                  day={day}
                  isSelected={day.date === selectedDate}
                  onSelect={onSelect}
                />
              ) : (
                <EmptyCell key={index} />
              ),
            )}
          </Stack>
        ))}
      </Stack>
      <StatusLegend items={Object.values(DAY_STATUSES)} />
    </ListSection>
  );
}
