import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {
  deleteBulkNotification,
  insertBulkNotification,
} from '../notifications/requestNotifications.repository.js';
import {buildEventNotification} from '../requests/requestNotifications.js';

/** Tells the owner of the approved `requests`, in one notification for all calls with `bulkId`. */
export async function notifyOfBulkApproval(
  transaction,
  context,
  requests,
  bulkId,
) {
  const {actor, today} = context;
  const notification = {
    ...buildEventNotification('approved', requests[0], actor, today),
    bulkId,
  };
  const earlier = await deleteBulkNotification(
    transaction,
    context,
    notification,
  );
  const requestCount = requests.length + (earlier?.requestCount ?? 0);
  const totalAmount = sumDecimals([
    earlier?.totalAmount ?? 0,
    ...requests.map(({amount}) => amount ?? 0),
  ]);
  const totalText =
    totalAmount > 0 ? `${formatMoney(totalAmount, actor)} in all. ` : '';
  await insertBulkNotification(transaction, context, {
    ...notification,
    ...(requestCount > 1 && {
      title: `${formatCount(requestCount, 'request')} approved`,
      body: `${totalText}Approved by ${actor.name}.`,
    }),
    requestCount,
    totalAmount,
  });
}
