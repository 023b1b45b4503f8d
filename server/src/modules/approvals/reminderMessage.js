import {
  formatCount,
  formatDateNear,
  getFirstName,
} from '@tallyday/domain/common/format';

/** It names no requester or amount, because an e-mail outlasts the recipient's access. */
export function buildReminderMessage(
  {actor, zone, today},
  {email, companyName},
  {totalCount, oldestSubmittedAt},
) {
  const oldestDate = formatDateNear(zone.getDate(oldestSubmittedAt), today);
  return {
    employeeId: actor.id,
    to: email,
    subject: `${formatCount(totalCount, 'request is', 'requests are')} waiting for your approval`,
    text: [
      `Hello ${getFirstName(actor.name)},`,
      `At ${companyName}, ${formatCount(totalCount, 'request has', 'requests have')} waited over a day for your decision. The oldest is from ${oldestDate}.`,
      'Open Tallyday and tap Approvals.',
      'To stop these e-mails, turn off Daily e-mail under Account.',
    ].join('\n\n'),
  };
}
