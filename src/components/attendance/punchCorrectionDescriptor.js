import {
  describeCorrection,
  getPunchKindName,
} from '@tallyday/domain/attendance/correction';
import {
  formatDateTime,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {describePunchKind} from '../../utils/attendance/attendanceLabels';
import {listFlagBadges} from '../../utils/attendance/punchEvidence';
import {joinDetails} from '../../utils/common/text';
import {CorrectionDetails} from './CorrectionDetails';

function describeReplacements({replacedPunches}) {
  return replacedPunches
    .map(
      ({kind, deviceTime}) =>
        `${formatInstantTime(deviceTime)} ${getPunchKindName(kind)}`,
    )
    .join(' and ');
}

export const punchCorrectionDescriptor = {
  type: 'punch_correction',
  sortOrder: 50,
  label: 'Correction',
  noun: 'Correction',
  icon: 'edit-3',
  queueFilterLabel: 'Time',
  summarizeRequest(request, {formatDay}) {
    const {title, times} = describeCorrection(request);
    return {title, details: [formatDay(request.date)], quantity: times || null};
  },
  describeFields: (request, {today}) => ({
    caption: describeCorrection(request).title,
    fields: {
      [describePunchKind(request.kind).resultLabel]:
        request.deviceTime && formatDateTime(request.deviceTime, today),
      ...(request.clockOutTime && {
        'Clocked out': formatDateTime(request.clockOutTime, today),
      }),
      Replaces: describeReplacements(request),
      Reason: request.reason,
      Note: request.note,
    },
  }),
  describeApproval: request =>
    joinDetails(
      ...listFlagBadges([request]).map(badge => badge.label),
      request.replacedPunches.length > 0 &&
        `Replaces the ${describeReplacements(request)}`,
      request.reason,
    ),
  DetailSections: CorrectionDetails,
};
