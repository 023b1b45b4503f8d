import {formatDecimal} from '@tallyday/domain/common/format';
import {
  getDisplayStatus,
  SUBMITTED_STATUSES,
} from '@tallyday/domain/requests/lifecycle';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {resolveOwnerFilter} from '../requests/requestAccess.js';
import {findRequests, REQUEST_ORDERS} from '../requests/requests.repository.js';

const STATUS_LABELS = {
  pending: 'Pending',
  approved: 'Approved',
  paid: 'Paid',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

// A spreadsheet reads a number only without thousands separators.
function formatMoneyCell(value, currencyDigits) {
  return formatDecimal(value, currencyDigits).replaceAll(',', '');
}

const COLUMNS = {
  Employee: trip => trip.employeeName,
  Date: trip => trip.date,
  From: trip => trip.fromPlace,
  To: trip => trip.toPlace,
  Purpose: trip => trip.reason,
  Km: trip => trip.km,
  'Odometer start': trip => trip.odometerStart,
  'Odometer end': trip => trip.odometerEnd,
  Rate: (trip, digits) => formatMoneyCell(trip.rate, digits),
  Amount: (trip, digits) => formatMoneyCell(trip.amount, digits),
  Status: trip => STATUS_LABELS[getDisplayStatus(trip)],
  Approver: trip => trip.decidedByName ?? trip.approverName,
};

/** Returns the options of `sendCsv`. A missing date leaves that end open. */
export async function prepareMileageExport(context, query) {
  const {actor} = context;
  const {startDate, endDate} = query;
  const owner = await resolveOwnerFilter(context, query);
  return {
    fileName: `${['mileage', startDate, endDate].filter(Boolean).join('_')}.csv`,
    headers: Object.keys(COLUMNS),
    loadPage: lastRow =>
      findRequests(context, {
        ...owner,
        statuses: SUBMITTED_STATUSES,
        types: ['mileage'],
        startDate,
        endDate,
        order: REQUEST_ORDERS.earliestDateFirst,
        cursor: lastRow,
        limit: EXPORT_PAGE_SIZE,
      }),
    getCells: trip =>
      Object.values(COLUMNS).map(getCell =>
        getCell(trip, actor.currencyDigits),
      ),
  };
}
