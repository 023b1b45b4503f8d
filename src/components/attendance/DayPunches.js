import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {describeMissingPunch} from '../../utils/attendance/attendanceLabels';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {CorrectDaySheet} from './CorrectDaySheet';
import {DayRecords} from './DayRecords';
import {VoidPunchSheet} from './VoidPunchSheet';

/**
 * One `day` of `timesheet`, which the caller corrects if they `canCorrect`, and else
 * asks to correct. `onSelectDate(date)` gets the work date of an added punch.
 */
export function DayPunches({
  employeeId,
  canCorrect,
  timesheet,
  day,
  pendingCorrection,
  onSelectDate,
}) {
  const {today} = useCompanyClock();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [punchToVoid, setPunchToVoid] = useState(null);
  return (
    <>
      <DayRecords day={day} onVoid={canCorrect && setPunchToVoid} />
      {pendingCorrection && (
        <Banner
          icon="edit-3"
          title="Correction requested"
          message={pendingCorrection.statusText}
          action={{label: 'View', onPress: pendingCorrection.openRequest}}
        />
      )}
      {!pendingCorrection && day.missingPunchCount > 0 && (
        <Banner
          tone="warning"
          title={describeMissingPunch(day)}
          message="Time counts only between a clock-in and its clock-out."
        />
      )}
      {(day.date <= today || day.records.length > 0) && (
        <ActionButton
          variant="secondary"
          icon={canCorrect ? 'plus' : 'edit-3'}
          label={canCorrect ? 'Add a missed punch' : 'Ask for a correction'}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      {isCorrecting && (
        <CorrectDaySheet
          timesheet={timesheet}
          date={day.date}
          employeeId={canCorrect ? employeeId : undefined}
          onDone={date => {
            setIsCorrecting(false);
            onSelectDate(date);
          }}
          onClose={() => setIsCorrecting(false)}
        />
      )}
      {punchToVoid && (
        <VoidPunchSheet
          timesheet={timesheet}
          punch={punchToVoid}
          onClose={() => setPunchToVoid(null)}
        />
      )}
    </>
  );
}
