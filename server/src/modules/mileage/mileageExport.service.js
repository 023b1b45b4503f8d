import {formatDecimal} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {formatRateParts} from '@tallyday/domain/mileage/priceText';
import {
  getClaimedDistance,
  getDistanceAmount,
  sumExpenses,
} from '@tallyday/domain/mileage/pricing';
import {getDisplayStatus} from '@tallyday/domain/requests/lifecycle';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {resolveOwnerFilter} from '../requests/requestAccess.js';
import {findRequests, REQUEST_ORDERS} from '../requests/requests.repository.js';
import {hasItemizedTrips} from './mileage.repository.js';
import {COUNTED_STATUSES} from './trip.service.js';

const STATUS_LABELS = {
  pending: 'Pending',
  approved: 'Approved',
  paid: 'Paid',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  cancelled: 'Cancelled',
};
const DISTANCE_HEADERS = {km: 'Km', mi: 'Miles'};

// A spreadsheet reads a number only without thousands separators.
function formatMoneyCell(value, currencyDigits) {
  return formatDecimal(value, currencyDigits).replaceAll(',', '');
}

// Empty for a trip that is not owed, so that the column's sum is the log's total.
function formatOwedCell({status}, amount, currencyDigits) {
  return COUNTED_STATUSES.includes(status)
    ? formatMoneyCell(amount, currencyDigits)
    : null;
}

function buildColumns({currencyDigits, distanceUnit}) {
  return {
    Employee: trip => trip.employeeName,
    Date: trip => trip.date,
    From: trip => trip.fromPlace,
    To: trip => trip.toPlace,
    Purpose: trip => trip.reason,
    [DISTANCE_HEADERS[distanceUnit]]: trip => trip.distance,
    'Odometer start': trip => trip.odometerStart,
    'Odometer end': trip => trip.odometerEnd,
    Rate: trip => formatMoneyCell(trip.rate, currencyDigits),
    Amount: trip => formatOwedCell(trip, trip.amount, currencyDigits),
    Status: trip => STATUS_LABELS[getDisplayStatus(trip)],
    Approver: trip => trip.decidedByName ?? trip.approverName,
  };
}

function buildItemizedColumns(company) {
  const createAmountColumn = getAmount => trip =>
    formatOwedCell(trip, getAmount(trip), company.currencyDigits);
  return {
    Vehicle: trip => trip.vehicleTypeName,
    Stops: ({legs, distanceUnit}) =>
      legs
        .map(
          leg =>
            `${leg.toPlace} (${formatDistance(leg.distance, distanceUnit)})`,
        )
        .join(' → '),
    Commute: trip => trip.commuteDistance,
    'Claimed distance': getClaimedDistance,
    Rates: trip => formatRateParts(trip, company),
    'Distance amount': createAmountColumn(getDistanceAmount),
    Tolls: createAmountColumn(trip => sumExpenses(trip, 'toll')),
    Parking: createAmountColumn(trip => sumExpenses(trip, 'parking')),
  };
}

/** Returns the options of `sendCsv`. A missing date leaves that end open. */
export async function prepareMileageExport(context, query) {
  const {database, actor} = context;
  const {startDate, endDate} = query;
  const owner = await resolveOwnerFilter(context, query);
  const columns = {
    ...buildColumns(actor),
    ...((await hasItemizedTrips(database, actor.companyId)) &&
      buildItemizedColumns(actor)),
  };
  return {
    fileName: `${['mileage', startDate, endDate].filter(Boolean).join('_')}.csv`,
    headers: Object.keys(columns),
    loadPage: lastRow =>
      findRequests(context, {
        ...owner,
        statuses: Object.keys(STATUS_LABELS),
        types: ['mileage'],
        startDate,
        endDate,
        order: REQUEST_ORDERS.earliestDateFirst,
        cursor: lastRow,
        limit: EXPORT_PAGE_SIZE,
      }),
    getCells: trip => Object.values(columns).map(getCell => getCell(trip)),
  };
}
