// Version 1.0.0 had no delegation or reminders, and cached its queue as a page of requests.
import {groupApprovals} from '@tallyday/domain/approvals/approvalGroups';

export const APPROVAL_GROUPS = {
  getProfile: profile => ({
    ...profile,
    delegation: null,
    receivedDelegations: [],
    approvalReminders: {isEnabled: true},
  }),
  listApprovals: ({pages: [{items}]}) => ({
    pages: [
      {
        items: groupApprovals(items),
        nextCursor: null,
        totalCount: items.length,
      },
    ],
  }),
};
