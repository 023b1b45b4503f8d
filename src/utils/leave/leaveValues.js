import {
  createLeaveSchema,
  leaveDraftSchema,
} from '@tallyday/domain/leave/leave';
import {localPhotoSchema} from '@tallyday/domain/uploads/upload';
import {z} from 'zod';

const photosSchema = z.object({attachments: z.array(localPhotoSchema)});

/** Returns the initial values of a leave form from any fields of `leave`. */
export function getLeaveValues(leave, {leaveTypes, today}) {
  return {
    leaveTypeId: leave.leaveTypeId ?? leaveTypes[0]?.id ?? null,
    startDate: leave.startDate ?? today,
    endDate: leave.endDate ?? leave.startDate ?? today,
    halfDay: leave.halfDay ?? false,
    halfDayPart: leave.halfDayPart ?? 'first',
    reason: leave.reason ?? '',
    attachments: leave.photos ?? [],
  };
}

/** Returns the part of the `leaveContext` of `findLeaveErrors` that follows from a form's `values`. */
export function getValueContext(values, leaveTypes) {
  return {
    leaveType: leaveTypes.find(({id}) => id === values.leaveTypeId),
    attachmentCount: values.attachments.length,
  };
}

export function createLeaveFormSchema(leaveContext, {isDraft}) {
  return (isDraft ? leaveDraftSchema : createLeaveSchema(leaveContext)).and(
    photosSchema,
  );
}
