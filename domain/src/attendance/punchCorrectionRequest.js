import {formatDate} from '../common/format.js';
import {
  correctionDraftSchema,
  correctionRequestSchema,
  describeCorrection,
} from './correction.js';

export const punchCorrectionRequest = {
  type: 'punch_correction',
  sortOrder: 50,
  label: 'Punch correction',
  describeRequest({punchCorrection, date}) {
    const {title, times} = describeCorrection(punchCorrection);
    return `${title} on ${formatDate(date, 'd MMM')}, ${times}`;
  },
  getSchemas: () => ({
    draft: correctionDraftSchema,
    submission: correctionRequestSchema,
  }),
};
