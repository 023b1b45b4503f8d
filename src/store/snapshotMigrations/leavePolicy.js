// Version 1.0.0 had no carry-over, proration or cancellations.
import {createTerms} from '@tallyday/domain/terms/terms';
import {createListMigration} from './createListMigration';

const POLICY_TERMS = {carryOverLimit: 0, isProrated: false};

function migrateLeaveType(leaveType) {
  return {
    ...leaveType,
    ...POLICY_TERMS,
    requiresAttachment: false,
    terms: {...leaveType.terms, ...createTerms(POLICY_TERMS)},
  };
}

function migrateBalance(balance, {profile}) {
  const leaveType = profile?.leaveTypes.find(
    ({id}) => id === balance.leaveTypeId,
  );
  return {
    ...balance,
    defaultEntitled: leaveType ? leaveType.yearlyDays : balance.entitled,
    carriedOver: 0,
    spentNextYear: 0,
  };
}

function migrateBalances(data, field, context) {
  return {
    ...data,
    [field]: data[field]?.map(balance => migrateBalance(balance, context)),
  };
}

export const LEAVE_POLICY = {
  getProfile: profile => ({
    ...profile,
    leaveTypes: profile.leaveTypes.map(migrateLeaveType),
  }),
  getHome: (home, context) => ({
    ...migrateBalances(home, 'leaveBalances', context),
    latestLeaveRequests: [],
  }),
  getRequest: (request, context) => ({
    ...migrateBalances(request, 'leaveBalances', context),
    cancellations: [],
  }),
  listLeaveBalances: (page, context) => migrateBalances(page, 'items', context),
  listPersonEntitlements: createListMigration(migrateBalance),
};
