import {z} from 'zod';
import {dateField, idField} from '../../lib/routeSchemas.js';
import {
  requestStatusSchema,
  requestTypeSchema,
} from '../requests/requests.schemas.js';
import {
  findTarget,
  findVisibleCancellations,
} from './cancellation.repository.js';
import {applyCancellation} from './cancellationApproval.service.js';

const partFields = {
  startDate: dateField.nullable(),
  endDate: dateField.nullable(),
  days: z.number().nullable(),
};

export const cancellationHandler = {
  type: 'cancellation',
  storedFields: [
    'targetRequestId',
    'targetType',
    'targetSummary',
    'endDate',
    'days',
  ],

  responseFields: {
    targetRequestId: idField,
    targetType: requestTypeSchema,
    targetSummary: z.string(),
    ...partFields,
  },

  presentFields: cancellation => ({startDate: cancellation.date}),

  async applyTransition(transaction, context, cancellation) {
    if (cancellation.status === 'approved') {
      await applyCancellation(transaction, context, cancellation);
    }
  },

  detailFields: {
    cancellations: z.array(
      z.object({
        id: idField,
        status: requestStatusSchema,
        reason: z.string(),
        ...partFields,
      }),
    ),
    canViewTarget: z.boolean(),
  },

  async loadDetail(context, request) {
    if (request.targetRequestId) {
      const target = await findTarget(context.database, context, request);
      return {cancellations: [], canViewTarget: target.isVisible};
    }
    return {
      cancellations: request.decidedById
        ? await findVisibleCancellations(context, request)
        : [],
      canViewTarget: false,
    };
  },
};
