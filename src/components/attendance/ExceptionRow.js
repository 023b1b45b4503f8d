import {useNavigation} from '@react-navigation/native';
import {formatDateNear} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {EXCEPTION_KINDS} from '../../utils/attendance/exceptionKinds';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';
import {OptionSheet} from '../ui/OptionSheet';

/** Opens the day of `exception`, or a sheet if its kind can be resolved elsewhere. */
export function ExceptionRow({exception}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {kind, employeeId, employeeName, date, leaveRequestIds} = exception;
  const dateText = formatDateNear(date, today);
  const options = [
    ...(EXCEPTION_KINDS[kind].listResolutions?.(exception) ?? []),
    {
      icon: 'calendar',
      label: 'Open the day',
      subtitle: 'See or correct its punches',
      route: ['AttendanceHistory', {employeeId, date}],
    },
  ].map((option, index) => ({...option, value: index}));
  const openOption = index => navigation.navigate(...options[index].route);
  return (
    <>
      <ListRow
        title={dateText}
        subtitle={
          kind === 'absence' && leaveRequestIds.length > 0 && 'Half a day'
        }
        onPress={() =>
          options.length > 1 ? setIsSheetOpen(true) : openOption(0)
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={joinDetails(employeeName, dateText)}
          options={options}
          onSelect={openOption}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
