// A descriptor holds all that the app knows of one request type. It needs `type`
// and `sortOrder`, and may override any property of `createGenericDescriptor`.
// Each of these is optional, and without it the app omits that part:
//   Form({descriptor})               the form, built on `useRequestForm`
//   newRequestHint                   its subtitle in the New request sheet
//   filterLabel                      its segment in the type filter
//   queueFilterLabel                 its segment in the approval queue, which types can share
//   getListRoute(body)               where a submission leads instead of My requests
//   getQueuedFields(body, profile)   the fields that the server will add to `body`
//   describeOwner(request)           the detail under the owner's name
//   describeApproval(request)        the last detail of a row in the approval queue
//   eventDescribers                  its own event kinds, as in RequestTimeline
//   LeadingSections({request})       sections above its fields
//   DetailSections({request})        sections above the timeline
//   OwnerShortcuts({request, onOpenForm})   buttons that start a related request
//   approvalTotal    `{field, formatTotal(total, company)}`; shared ones are summed
//   dashboardTotal   `{label, formatTotal(monthSummary, company)}`
//
// A descriptor's components take what they need as props: importing this module
// from one would be a cycle.
import * as registry from '../../config/requestTypes';
import {formatIdentifier} from '../common/text';
import {formatRequestAmount} from './requestAmount';

/**
 * In `summarizeRequest` and `describeFields`, the second argument is
 * `{company, today, formatDay(date)}`. A draft or a queued request can lack any field.
 */
function createGenericDescriptor(type) {
  const label = formatIdentifier(type);
  return {
    type,
    label,
    noun: 'Request',
    icon: 'file',
    fieldsTitle: 'Details',
    attachmentNoun: 'Photo',
    /** Returns a row's `title` and `details`, and any amount, days or hours as `quantity`. */
    summarizeRequest: ({date}, {formatDay}) => ({
      title: label,
      details: [formatDay(date)],
    }),
    /** Returns the `caption` under the headline, and the `fields` by label; falsy ones are omitted. */
    describeFields: ({date, reason}, {formatDay}) => ({
      caption: 'Update Tallyday to see all of this request.',
      fields: {Date: formatDay(date), Reason: reason},
    }),
    /** Returns `{value, detail, badge}`, each optional, for one of `line.items`. */
    describePayItem: (item, line) => ({value: formatRequestAmount(item, line)}),
  };
}

/** The registered descriptors, in the order that the app offers them. */
export const REQUEST_DESCRIPTORS = Object.values(registry)
  .map(descriptor => ({
    ...createGenericDescriptor(descriptor.type),
    ...descriptor,
  }))
  .sort((left, right) => left.sortOrder - right.sortOrder);

/** A `type` that only a newer server knows gets the generic descriptor. */
export function getRequestDescriptor(type) {
  return (
    REQUEST_DESCRIPTORS.find(descriptor => descriptor.type === type) ??
    createGenericDescriptor(type)
  );
}
