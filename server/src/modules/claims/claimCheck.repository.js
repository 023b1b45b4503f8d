import {listClaimWarnings} from '@tallyday/domain/claims/warnings';
import sql from 'sql-template-tag';
import {selectJsonRow} from '../../lib/sqlFragments.js';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';
import {selectTerm} from '../terms/terms.repository.js';

const MONTH_START = sql`date_trunc('month', subject.date::timestamp)`;

/** Compares a claim with its owner's others of that month; see requests/warnings.service.js. */
export const claimCheck = {
  columns: sql`subject.amount, ${selectJsonRow(sql`
    SELECT sum(amount) AS "monthTotal",
      bool_or(id <> subject.id AND (date, category_id, amount) = (subject.date, subject.category_id, subject.amount))
        AS "isDuplicate",
      ${selectTerm('company', 'monthlyClaimCap', sql`subject.date`)}::numeric AS "monthlyClaimCap"
    FROM request
    WHERE employee_id = subject.employee_id AND ${IS_PENDING_OR_APPROVED} AND type = 'claim'
      AND date >= ${MONTH_START} AND date < ${MONTH_START} + interval '1 month'`)} AS "claimMonth"`,
  listWarnings: (claim, {actor}) =>
    listClaimWarnings(claim, {...claim.claimMonth, currency: actor}),
};
