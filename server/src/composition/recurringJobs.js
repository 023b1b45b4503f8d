import {purgeDeletedCompanies} from '../modules/account/companyPurge.service.js';
import {sendApprovalReminders} from '../modules/approvals/reminders.service.js';
import {deleteExpiredCredentials} from '../modules/credentials/session.repository.js';
import {releaseWaitingMail} from '../modules/mail/mailQueue.service.js';
import {cleanUpUploads} from '../modules/uploads/uploadCleanup.service.js';

/**
 * One of the processes calls `run(context)` at each time of `schedule`, a cron
 * pattern in UTC. `context` has `database`, `config`, `logger`, `now`,
 * `shutdownSignal` and the fields of `composition`. A job that throws is run again,
 * so it must be idempotent. A test calls `server.runRecurringJob(name)`.
 */
export const recurringJobs = {
  cleanUpUploads: {schedule: '30 2 * * *', run: cleanUpUploads},
  deleteExpiredCredentials: {
    schedule: '0 * * * *',
    run: ({database, now}) => deleteExpiredCredentials(database, now),
  },
  // A deletion also queues this job at once.
  purgeDeletedCompanies: {schedule: '30 * * * *', run: purgeDeletedCompanies},
  releaseWaitingMail: {schedule: '1 * * * *', run: releaseWaitingMail},
  sendApprovalReminders: {schedule: '5 * * * *', run: sendApprovalReminders},
};
