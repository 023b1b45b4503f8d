import {
  formatCount,
  formatDateWithYear,
  formatMoney,
  formatMonth,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {buildPayslipSections} from '@tallyday/domain/pay/payslipSections';
import {joinDetails} from '../common/text';
import {renderDocument} from './documentLayout';
import {html} from './markup';
import {PAYSLIP_STYLES} from './payslipStyles';
import {
  describeDerivation,
  describePayItem,
  formatRowAmount,
  listUngroupedItems,
  TAX_NOTE,
} from './payText';

// This many single-line rows fit one A4 page with names of the maximum length.
// Corrections and adjustments are never left out, and can start a second page.
const MAX_ITEM_ROWS = 12;

function renderSection(line, section) {
  const rows = section.rows.map(
    row =>
      html`<tr>
        <td><bdi>${row.label}</bdi></td>
        <td class="detail">${row.detail}</td>
        <td class="end">${formatRowAmount(line, section, row)}</td>
      </tr>`,
  );
  return html`<tr>
      <th colspan="3">${section.title}</th>
    </tr>
    ${rows}`;
}

function renderItem(line, row, item) {
  const {value, detail} = describePayItem(line, item);
  return html`<tr>
    <td>${formatDateWithYear(item.date)}</td>
    <td>${row.label}</td>
    <td><bdi>${item.description}</bdi></td>
    <td class="end detail">
      ${joinDetails(detail, item.isCarriedOver && 'Carried over')}
    </td>
    <td class="end">${value}</td>
  </tr>`;
}

function renderItemTable(line, rows) {
  // Shorter groups come first, so that many trips do not displace the only claim.
  const itemRows = [...rows]
    .sort((left, right) => left.items.length - right.items.length)
    .flatMap(row => row.items.map(item => renderItem(line, row, item)));
  if (itemRows.length === 0) {
    return null;
  }
  const omittedCount = itemRows.splice(MAX_ITEM_ROWS).length;
  if (omittedCount > 0) {
    const note = `The amounts above include ${formatCount(omittedCount, 'more item')}, listed in the Tallyday app.`;
    itemRows.push(
      html`<tr>
        <td class="detail" colspan="5">${note}</td>
      </tr>`,
    );
  }
  return html`<table class="items">
    <colgroup>
      <col width="12%" />
      <col width="12%" />
      <col />
      <col width="28%" />
      <col width="15%" />
    </colgroup>
    <tr>
      <th colspan="5">Items</th>
    </tr>
    ${itemRows}
  </table>`;
}

function renderDerivations(line, rows) {
  return rows
    .map(row => describeDerivation(line, row))
    .filter(Boolean)
    .map(
      ({rateLabel, rate, formula, note}) =>
        html`<p>${rateLabel}: ${formula} = ${rate}. ${note}</p>`,
    );
}

/** Returns the argument of `documentExporter.sharePdf` for a published `line`. */
export function buildPayslipDocument(line) {
  const sections = buildPayslipSections(line);
  const rows = sections.flatMap(section => section.rows);
  const otherRow = {label: 'Other', items: listUngroupedItems(line, sections)};
  const monthText = formatMonth(line.month);
  const netText = formatMoney(line.net, line);
  const publishedText = formatDateWithYear(getInstantDate(line.publishedAt));
  const content = html`<div class="summary">
      <div class="fill">
        <p class="detail">Employee</p>
        <p class="name"><bdi>${line.employeeName}</bdi></p>
        <p class="detail email">
          ${joinDetails(line.staffNumber && `No. ${line.staffNumber}`, line.employeeEmail)}
        </p>
      </div>
      <div class="net end">
        <p class="detail">Net pay · ${monthText}</p>
        <strong>${netText}</strong>
      </div>
    </div>
    <table class="amounts">
      <colgroup>
        <col width="30%" />
        <col />
        <col width="22%" />
      </colgroup>
      ${sections.map(section => renderSection(line, section))}
      <tr class="total">
        <td colspan="2">Net pay (${line.currency})</td>
        <td class="end">${netText}</td>
      </tr>
    </table>
    ${renderItemTable(line, [...rows, otherRow])}
    <footer>
      ${renderDerivations(line, rows)}
      <p><strong>${TAX_NOTE}</strong></p>
    </footer>`;
  return {
    fileName: `payslip-${line.month}.pdf`,
    html: renderDocument({
      title: 'Payslip',
      month: line.month,
      companyName: line.companyName,
      dateText: `Published ${publishedText}`,
      styleSheet: PAYSLIP_STYLES,
      content,
    }),
  };
}
