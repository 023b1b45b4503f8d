// Derives what the server now sends by the rules that version 1.0.0 applied on the phone.
import {createListMigration} from './createListMigration';
import {VERSION_2_PAY} from './version2Pay';

const OWNER_ACTIONS = {
  draft: ['edit', 'delete', 'submit'],
  pending: ['withdraw'],
  approved: [],
  rejected: ['resubmit'],
  withdrawn: ['resubmit'],
};

const hasTeam = employee => employee.role === 'hr' || employee.isSupervisor;

const addAttachments = request => ({attachments: [], ...request});

function migrateProfile(profile) {
  const {employee, settings} = profile;
  return {
    ...profile,
    permissions: [
      ...(hasTeam(employee) ? ['decideRequests', 'viewTeam'] : []),
      ...(employee.role === 'hr' ? ['administer'] : []),
    ],
    scheduleHistory: [
      {
        effectiveDate: employee.joinDate,
        workStart: employee.workStart ?? settings.workStart,
        workEnd: employee.workEnd ?? settings.workEnd,
        workDays: employee.workDays ?? settings.workDays,
        graceMinutes: settings.graceMinutes,
      },
    ],
  };
}

function migrateRequestDetail(request, {employeeId, profile}) {
  const isOwner = request.employeeId === employeeId;
  return {
    ...addAttachments(request),
    actions: [
      ...(isOwner ? OWNER_ACTIONS[request.status] : []),
      ...(request.canDecide ? ['approve', 'reject'] : []),
      ...(!isOwner && hasTeam(profile.employee) ? ['viewOwner'] : []),
    ],
    events: request.events.map((event, index) => ({
      ...event,
      id: `${request.id}:${index}`,
      kind: event.status === 'pending' ? 'submitted' : event.status,
      actorId: ['approved', 'rejected'].includes(event.status)
        ? request.decidedById
        : request.employeeId,
      details: {},
    })),
  };
}

export const VERSION_2 = {
  ...VERSION_2_PAY,
  getProfile: migrateProfile,
  getRequest: migrateRequestDetail,
  listApprovals: createListMigration(addAttachments),
  listRequests: createListMigration(addAttachments),
};
