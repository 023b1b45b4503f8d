import {formatDateNear, formatDuration} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {
  describeDayStatus,
  describeTimeOff,
} from '../../utils/attendance/attendanceLabels';
import {joinDetails} from '../../utils/common/text';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {AddPunchSheet} from './AddPunchSheet';
import {PunchRow} from './PunchRow';
import {VoidPunchSheet} from './VoidPunchSheet';

/**
 * One `day` of an `attendance` month, with its corrections.
 * `onSelectDate(date)` gets the work date of an added punch.
 */
export function DayPunches({employeeId, attendance, day, onSelectDate}) {
  const {today} = useCompanyClock();
  const [isAdding, setIsAdding] = useState(false);
  const [punchToVoid, setPunchToVoid] = useState(null);
  const {canCorrect, utcOffsets} = attendance;
  const status = describeDayStatus(day);
  const hasPunches = day.records.length > 0;
  const absenceHint =
    day.status === 'absent' && !canCorrect
      ? 'If you worked, ask your supervisor or HR to add them.'
      : null;
  return (
    <>
      <ListSection
        title={joinDetails(
          formatDateNear(day.date, today),
          day.status === 'late'
            ? `Late by ${formatDuration(day.lateMinutes)}`
            : status?.label,
        )}
        footnote={hasPunches && describeTimeOff(day)}>
        {day.records.map(punch => (
          <PunchRow
            key={punch.id}
            punch={punch}
            onVoid={canCorrect && setPunchToVoid}
          />
        ))}
        {!hasPunches && (
          <ListRow
            icon={status?.icon ?? 'calendar'}
            iconTone={status?.tone}
            title="No punches"
            subtitle={describeTimeOff(day) ?? absenceHint}
          />
        )}
        {day.workedMinutes > 0 && (
          <KeyValueRow
            label="Time worked"
            value={formatDuration(day.workedMinutes)}
          />
        )}
      </ListSection>
      {day.isMissingClockOut && (
        <Banner
          tone="warning"
          title="Missing clock-out"
          message={`The time after the last clock-in is not counted. ${canCorrect ? 'Add the missed punch below.' : 'Ask your supervisor or HR to add the missed punch.'}`}
        />
      )}
      {canCorrect && (day.date <= today || hasPunches) && (
        <ActionButton
          variant="secondary"
          icon="plus"
          label="Add a missed punch"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <AddPunchSheet
          employeeId={employeeId}
          workDate={day.date}
          utcOffsets={utcOffsets}
          onAdded={record => onSelectDate(record.workDate)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {punchToVoid && (
        <VoidPunchSheet
          punch={punchToVoid}
          onClose={() => setPunchToVoid(null)}
        />
      )}
    </>
  );
}
