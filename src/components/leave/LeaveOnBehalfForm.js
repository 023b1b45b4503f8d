import {nanoid} from '@reduxjs/toolkit';
import {getYear} from '@tallyday/domain/common/dates';
import {getFirstName} from '@tallyday/domain/common/format';
import {resolveScheduleHistory} from '@tallyday/domain/schedules/schedule';
import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import {getTerm} from '@tallyday/domain/terms/terms';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useLeaveBalances} from '../../hooks/leave/useLeaveBalances';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useWorkCalendar} from '../../hooks/schedules/useWorkCalendar';
import {usePhotoUpload} from '../../hooks/uploads/usePhotoUpload';
import {leaveEndpoints} from '../../services/leave.service';
import {describeLeaveTotal} from '../../utils/leave/leavePreview';
import {
  createLeaveFormSchema,
  getLeaveValues,
  getValueContext,
} from '../../utils/leave/leaveValues';
import {FormScreen} from '../forms/FormScreen';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {LeaveFields} from './LeaveFields';

/** HR's form for the leave of `person`, which starts on `date` if that is given. */
export function LeaveOnBehalfForm({title, person, date}) {
  const {leaveTypes, settings} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const {holidayDates} = useWorkCalendar();
  const [enterLeaveOnBehalf] = leaveEndpoints.enterLeaveOnBehalf.useMutation();
  const uploadPhoto = usePhotoUpload();
  const [idempotencyKey] = useState(() => nanoid());
  const employeeId = person.id;
  const ownerName = getFirstName(person.name);
  const form = useValidatedForm({
    defaultValues: getLeaveValues({startDate: date}, {leaveTypes, today}),
    // After a lost answer the balances include this leave, so only the server checks them.
    getSchema: options =>
      createLeaveFormSchema({...leaveContext, balances: []}, options),
    async onSubmit(fields) {
      const attachments = await Promise.all(
        fields.attachments.map(uploadPhoto),
      );
      await enterLeaveOnBehalf({
        ...fields,
        attachments,
        employeeId,
        idempotencyKey,
      }).unwrap();
    },
    onSuccess: () => form.closeScreen(`Leave added for ${ownerName}`),
  });
  const values = useWatch({control: form.control});
  const leaveContext = {
    ...getValueContext(values, leaveTypes),
    ownerName,
    employee: person,
    workCalendar: createWorkCalendar({
      scheduleHistory: resolveScheduleHistory(settings.terms, person.terms),
      holidayDates,
    }),
    bookedDays: [],
    balances: useLeaveBalances({
      employeeId,
      startYear: getYear(values.startDate),
      endYear: getYear(values.endDate),
    }),
  };
  const {total, caption} = describeLeaveTotal(values, leaveContext);
  return (
    <FormScreen
      form={form}
      title={title}
      footer={
        <Stack isRow gap="md">
          <Stack flex={1} aria-live="polite">
            {total ? <AppText variant="number">{total}</AppText> : null}
            <AppText variant="detail">{caption}</AppText>
          </Stack>
          <ActionButton
            isStretched
            label="Add leave"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Stack>
      }>
      <ListSection>
        <ListRow
          leading={<InitialsAvatar name={person.name} />}
          title={person.name}
          subtitle={`Approved at once. ${ownerName} is notified.`}
        />
      </ListSection>
      {leaveContext.leaveType &&
        !getTerm(leaveContext.leaveType.terms, 'isPaid', values.startDate) && (
          <LockedMonthBanner
            date={values.startDate}
            message="These unpaid days are deducted in the next pay run."
          />
        )}
      <LeaveFields form={form} values={values} leaveContext={leaveContext} />
    </FormScreen>
  );
}
