import {
  getWaitingCutoff,
  REMINDER_DAY_COUNT,
} from '@tallyday/domain/approvals/waitingTime';
import {getScheduledInterval} from '@tallyday/domain/schedules/schedule';
import {isWorkingDate} from '@tallyday/domain/schedules/workCalendar';
import {findEmployeeActor} from '../access/actor.repository.js';
import {authorizeCaller} from '../access/caller.js';
import {enqueueMail} from '../mail/mailQueue.service.js';
import {findCalendars} from '../requests/calendars.repository.js';
import {summarizeApprovalQueue} from './approvals.repository.js';
import {buildReminderMessage} from './reminderMessage.js';
import {
  findReminderCandidateIds,
  findReminderRecipient,
  recordReminder,
  upsertReminderSetting,
} from './reminders.repository.js';

export async function saveReminderSetting({database, actor}, setting) {
  await upsertReminderSetting(database, actor, setting.isEnabled);
  return setting;
}

async function isWithinWorkingHours({database, actor, zone, today, now}) {
  const calendars = await findCalendars(database, actor.companyId, [actor.id], {
    startDate: today,
    endDate: today,
  });
  const {workCalendar} = calendars.get(actor.id);
  const schedule = workCalendar.getSchedule(today);
  const {start, end} = getScheduledInterval(zone, schedule, today);
  return isWorkingDate(workCalendar, today) && start <= now && now < end;
}

async function sendReminder(jobContext, employeeId, cutoff) {
  const {database, now} = jobContext;
  const actor = await findEmployeeActor(database, employeeId);
  const context = authorizeCaller(jobContext, actor, {isAdminRoute: false});
  const recipient = await findReminderRecipient(context);
  if (!recipient || !(await isWithinWorkingHours(context))) {
    return;
  }
  const queue = await summarizeApprovalQueue(context, 'assigned', {
    submittedBefore: cutoff,
  });
  if (queue.totalCount === 0) {
    return;
  }
  await database.runTransaction(async transaction => {
    if (await recordReminder(transaction, context)) {
      const {companyId} = actor;
      await enqueueMail(
        transaction,
        {companyId, category: 'digest', topic: 'approval_reminder', now},
        [buildReminderMessage(context, recipient, queue)],
      );
    }
  });
}

/** E-mails each person with old requests in their queue, in the first run of their working day that finds any. */
export async function sendApprovalReminders(context) {
  const {database, logger, now} = context;
  const cutoff = getWaitingCutoff(now, REMINDER_DAY_COUNT);
  for (const employeeId of await findReminderCandidateIds(database, cutoff)) {
    // A failure must not hold up other companies. The next run retries it.
    await sendReminder(context, employeeId, cutoff).catch(error =>
      logger.error(error, `Reminder for employeeId ${employeeId} failed`),
    );
  }
}
