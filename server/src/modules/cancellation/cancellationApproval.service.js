// What an approved cancellation does. Its target has the same owner, whose lock
// therefore orders concurrent cancellations, and each sees what the last one left.
import {
  getRequestRange,
  listRemainingDates,
} from '@tallyday/domain/cancellation/cancellation';
import {publishChange} from '../../lib/changes.js';
import {insertRequestEvents} from '../requests/events.repository.js';
import {updateRequest} from '../requests/lifecycle.repository.js';
import {applyAction} from '../requests/transition.service.js';
import {
  findPendingCancellations,
  findTarget,
} from './cancellation.repository.js';
import {loadCancelledPart} from './cancellationPart.js';

/** Updates what each pending cancellation of `targetIds` would take, or closes it if that is all cancelled. */
export async function refreshPendingCancellations(
  transaction,
  context,
  targetIds,
) {
  const cancellations = await findPendingCancellations(
    transaction,
    context,
    targetIds,
  );
  for (const cancellation of cancellations) {
    const range = getRequestRange(cancellation);
    const target = await findTarget(transaction, context, cancellation);
    if (
      target.status === 'cancelled' ||
      listRemainingDates(target, range).length === 0
    ) {
      await applyAction(transaction, context, cancellation, 'supersede');
    } else {
      const {days, targetSummary} = await loadCancelledPart(
        transaction,
        context,
        target,
        range,
      );
      await updateRequest(transaction, context.requestRegistry, cancellation, {
        days,
        targetSummary,
      });
    }
  }
}

export async function applyCancellation(transaction, context, cancellation) {
  const range = getRequestRange(cancellation);
  const target = await findTarget(transaction, context, cancellation);
  const handler = context.requestRegistry.getHandler(target.type);
  const part = await loadCancelledPart(transaction, context, target, range);
  const details = {cancellationId: cancellation.id, ...range};
  if (part.isWhole) {
    await applyAction(transaction, context, target, 'revoke', {
      eventDetails: details,
    });
  } else {
    await insertRequestEvents(transaction, context, [
      {requestId: target.id, kind: 'shortened', status: target.status, details},
    ]);
    await handler.removePart(transaction, context, target, range);
  }
  await publishChange(transaction, context, 'payInputs', [
    {
      requestId: target.id,
      reason: `cancelled ${handler.cancellation.noun}`,
      description: part.targetSummary,
      dates: part.dates,
    },
  ]);
  await refreshPendingCancellations(transaction, context, [target.id]);
}
