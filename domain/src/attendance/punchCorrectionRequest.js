import {formatDateNear} from '../common/format.js';
import {
  correctionDraftSchema,
  correctionRequestSchema,
  describeCorrection,
} from './correction.js';

export const punchCorrectionRequest = {
  type: 'punch_correction',
  sortOrder: 50,
  label: 'Punch correction',
  describeRequest({punchCorrection, date}, currency, today) {
    const {title, times} = describeCorrection(punchCorrection);
    return `${title} on ${formatDateNear(date, today, 'd MMM')}, ${times}`;
  },
  getSchemas: () => ({
    draft: correctionDraftSchema,
    submission: correctionRequestSchema,
  }),
  needsReview: () => true,
};
