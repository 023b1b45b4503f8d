import {formatDateNear} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {describeMissingPunch} from '../../utils/attendance/attendanceLabels';
import {joinDetails} from '../../utils/common/text';
import {CorrectDaySheet} from '../attendance/CorrectDaySheet';
import {ListRow} from '../ui/ListRow';

/** An item of `useMissingPunches`, which opens its correction. */
export function MissingPunchRow({day, timesheet}) {
  const {today} = useCompanyClock();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const {date, isMissingClockOut, pendingCorrection} = day;
  return (
    <>
      <ListRow
        icon={isMissingClockOut ? 'log-out' : 'log-in'}
        iconTone={pendingCorrection ? 'neutral' : 'warning'}
        title={describeMissingPunch(day)}
        subtitle={joinDetails(
          formatDateNear(date, today),
          pendingCorrection?.statusText ?? 'Ask for a correction',
        )}
        onPress={
          pendingCorrection?.openRequest ?? (() => setIsCorrecting(true))
        }
      />
      {isCorrecting && (
        <CorrectDaySheet
          timesheet={timesheet}
          date={date}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}
