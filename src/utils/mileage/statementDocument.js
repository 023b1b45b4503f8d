import {sumDecimals, sumField} from '@tallyday/domain/common/decimal';
import {
  formatCount,
  formatDateWithYear,
  formatMoney,
  formatMonth,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {
  formatExpenses,
  formatRateParts,
} from '@tallyday/domain/mileage/priceText';
import {
  getClaimedDistance,
  getDistanceAmount,
  sumExpenses,
} from '@tallyday/domain/mileage/pricing';
import {joinDetails} from '../common/text';
import {renderDocument} from '../pay/documentLayout';
import {html} from '../pay/markup';
import {PAYSLIP_STYLES} from '../pay/payslipStyles';
import {describeLegStart, describeRecording, formatOdometer} from './tripText';

// A table's head and foot repeat on each page, and so give it its margins.
const STATEMENT_STYLES = `${PAYSLIP_STYLES}
  body { padding: 44px 40px 0; }
  tr, footer { break-inside: avoid; }
  th.end { text-align: right; }
  .trips th { padding-top: 32px; }
  .trips td { padding: 6px 0; font-size: 10px; line-height: 14px; vertical-align: top; }
  .trips .detail { font-size: 10px; }
  .trips td + td, .trips th + th { padding-left: 10px; }
  .trips tfoot td { height: 32px; border: 0; }
  .signatures { display: flex; gap: 32px; margin-top: 48px; }
  .signatures p { flex: 1; padding-top: 4px; border-top: 1px solid; }
`;

const renderDetail = text =>
  text ? html`<p class="detail">${text}</p>` : null;

function renderRoute({fromPlace, toPlace, legs, isRoundTrip, distanceUnit}) {
  if (legs.length === 0) {
    return html`<p>
      <bdi>${fromPlace}</bdi> →
      <bdi>${toPlace}</bdi>${isRoundTrip ? ' and back' : ''}
    </p>`;
  }
  const describeLeg = leg =>
    joinDetails(
      formatDistance(leg.distance, distanceUnit),
      leg.startTime && leg.endTime && `${leg.startTime}–${leg.endTime}`,
      describeRecording(leg, distanceUnit)?.label,
      describeLegStart(leg),
    );
  return html`<p><bdi>${fromPlace}</bdi></p>
    ${legs.map(
      leg =>
        html`<p>
          → <bdi>${leg.toPlace}</bdi>
          <span class="detail">${describeLeg(leg)}</span>
        </p>`,
    )}`;
}

function describeApproval({decidedByName, decidedAt, payRunId}) {
  return (
    decidedAt &&
    joinDetails(
      `Approved by ${decidedByName}, ${formatDateWithYear(getInstantDate(decidedAt))}`,
      payRunId && 'Paid',
    )
  );
}

function renderTrip(trip, company) {
  const {distanceUnit, commuteDistance} = trip;
  const readings = formatOdometer(trip);
  return html`<tr>
    <td>
      ${formatDateWithYear(trip.date)}${renderDetail(trip.vehicleTypeName)}
    </td>
    <td>
      ${renderRoute(trip)}${renderDetail(readings && `Odometer ${readings}`)}
    </td>
    <td><bdi>${trip.purpose}</bdi>${renderDetail(describeApproval(trip))}</td>
    <td>
      ${formatRateParts(trip, company)}
      ${renderDetail(
        commuteDistance > 0 &&
          `${formatDistance(trip.distance, distanceUnit)} less ${formatDistance(commuteDistance, distanceUnit)} commute`,
      )}
      ${renderDetail(formatExpenses(trip, company))}
    </td>
    <td class="end">${formatMoney(trip.amount, company)}</td>
  </tr>`;
}

function renderTrips(title, trips, company) {
  return trips.length === 0
    ? null
    : html`<table class="trips">
        <thead>
          <tr>
            <th width="10%">Date</th>
            <th width="33%">${title}</th>
            <th>Purpose</th>
            <th width="22%">Distance and rate</th>
            <th width="14%" class="end">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${trips.map(trip => renderTrip(trip, company))}
        </tbody>
        <tfoot>
          <tr>
            <td colspan="5"></td>
          </tr>
        </tfoot>
      </table>`;
}

function renderTotals(trips, company) {
  const renderRow = (label, rowTrips, className) => {
    const sumTrips = getValue =>
      sumDecimals(rowTrips.map(trip => getValue(trip)));
    return html`<tr class="${className}">
      <td><bdi>${label}</bdi></td>
      <td class="end">
        ${formatDistance(sumTrips(getClaimedDistance), company.distanceUnit)}
      </td>
      <td class="end">${formatMoney(sumTrips(getDistanceAmount), company)}</td>
      <td class="end">${formatMoney(sumTrips(sumExpenses), company)}</td>
      <td class="end">${formatMoney(sumField(rowTrips, 'amount'), company)}</td>
    </tr>`;
  };
  const vehicleNames = [...new Set(trips.map(trip => trip.vehicleTypeName))];
  return html`<table class="amounts">
    <tr>
      <th>Vehicle</th>
      <th class="end">Business distance</th>
      <th class="end">Distance amount</th>
      <th class="end">Tolls and parking</th>
      <th class="end">Total</th>
    </tr>
    ${vehicleNames.map(name =>
      renderRow(
        name,
        trips.filter(trip => trip.vehicleTypeName === name),
      ),
    )}
    ${renderRow(`Approved (${company.currency})`, trips, 'total')}
  </table>`;
}

/** Returns the argument of `documentExporter.sharePdf` for a response of `GET /mileage/statement`. */
export function buildStatementDocument(statement, company) {
  const {month, trips, staffNumber} = statement;
  const approvedTrips = trips.filter(({status}) => status === 'approved');
  const pendingTrips = trips.filter(({status}) => status === 'pending');
  const content = html`<div class="summary">
      <div class="fill">
        <p class="detail">Driver</p>
        <p class="name"><bdi>${statement.employeeName}</bdi></p>
        ${renderDetail(staffNumber && `Staff number ${staffNumber}`)}
      </div>
      <div class="net end">
        <p class="detail">
          ${formatMonth(month)} ·
          ${formatCount(approvedTrips.length, 'approved trip')}
        </p>
        <strong
          >${formatMoney(sumField(approvedTrips, 'amount'), company)}</strong
        >
      </div>
    </div>
    ${renderTotals(approvedTrips, company)}
    ${renderTrips('Approved trips', approvedTrips, company)}
    ${renderTrips('Pending, not in the totals', pendingTrips, company)}
    <footer>
      <p>
        I confirm that I made these trips for work, and that the distances and
        expenses are correct. Rejected, withdrawn and cancelled trips are not
        listed.
      </p>
      <div class="signatures">
        <p>Driver's signature and date</p>
        <p>For the employer</p>
      </div>
    </footer>`;
  return {
    fileName: `mileage-statement-${month}.pdf`,
    html: renderDocument({
      title: 'Mileage statement',
      month,
      companyName: statement.companyName,
      dateText: `Issued ${formatDateWithYear(statement.issueDate)}`,
      styleSheet: STATEMENT_STYLES,
      content,
    }),
  };
}
