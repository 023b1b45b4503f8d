import {addDays} from '@tallyday/domain/common/dates';
import {formatDateWithYear} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';
import {AppText} from '../ui/AppText';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {SegmentedControl} from '../ui/SegmentedControl';

const REASON_OPTIONS = [
  {value: 'return', label: 'They are back'},
  {value: 'mistake', label: 'It was a mistake'},
];

export function ReactivationSheet({person, onClose}) {
  const {today} = useCompanyClock();
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  const firstUnpaidDate = addDays(person.terminationDate, 1);
  const hasUnpaidDates = firstUnpaidDate < today;
  const [reason, setReason] = useState(hasUnpaidDates ? 'return' : 'mistake');
  const isMistake = reason === 'mistake';
  const lastDayText = formatDateWithYear(person.terminationDate);

  async function reactivatePerson() {
    await savePerson({
      id: person.id,
      active: true,
      ...(isMistake && {terminationDate: null}),
    }).unwrap();
    showSuccessToast(`${person.name} is active again`);
  }

  return (
    <ConfirmSheet
      title={`Reactivate ${person.name}?`}
      confirmLabel="Reactivate"
      onConfirm={reactivatePerson}
      onClose={onClose}>
      <SegmentedControl
        label="Reason"
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
      <AppText color="secondary">
        {isMistake || !hasUnpaidDates
          ? `Their last day, ${lastDayText}, is removed. They are paid as if they had never left.`
          : `They are employed again from today. The days after ${lastDayText} stay unpaid and are not absences.`}
      </AppText>
      <LockedMonthBanner date={isMistake ? firstUnpaidDate : today} />
    </ConfirmSheet>
  );
}
