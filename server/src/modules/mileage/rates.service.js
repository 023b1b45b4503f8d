import {hasTieredTable, setRateTable} from '@tallyday/domain/mileage/rates';
import {
  getTierPeriod,
  VEHICLE_TYPE_MESSAGE,
} from '@tallyday/domain/mileage/vehicleType';
import {ValidationError} from '../../lib/errors.js';
import {getVisibleEmployee} from '../access/policy.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {findEntries, findEntry} from '../settings/catalog.repository.js';
import {editEntryTerms} from '../settings/catalog.service.js';
import {CATALOGS} from '../settings/catalogs.js';
import {repricePeriod} from './repricing.service.js';
import {findPeriodTotals, replaceOpeningDistance} from './tiers.repository.js';

/** Returns the vehicle type. Sending the same table again changes nothing. */
export function addRateTable(transaction, context, vehicleTypeId, body) {
  const effectiveDate = body.effectiveDate ?? context.today;
  return editEntryTerms(
    transaction,
    context,
    CATALOGS.vehicleTypes,
    vehicleTypeId,
    terms => setRateTable(terms, {effectiveDate, tiers: body.tiers}),
  );
}

/** Lists a person's total in the period of `date`, for each vehicle type with tiers. */
export async function listOpeningDistances(context, personId, date) {
  const {database, actor, today} = context;
  const {companyId} = actor;
  const [{id: employeeId}, vehicleTypes] = await Promise.all([
    getVisibleEmployee(context, personId),
    findEntries(database, companyId, CATALOGS.vehicleTypes),
  ]);
  const periods = vehicleTypes.filter(hasTieredTable).map(vehicleType => ({
    vehicleTypeId: vehicleType.id,
    ...getTierPeriod(vehicleType, date ?? today),
  }));
  return {
    items: await findPeriodTotals(database, {companyId, employeeId}, periods),
  };
}

/** Returns the new total of the period that contains `body.date`. */
export async function setOpeningDistance(transaction, context, personId, body) {
  const {companyId} = context.actor;
  const {vehicleTypeId, distance} = body;
  const date = body.date ?? context.today;
  const [{id: employeeId}, vehicleType] = await Promise.all([
    getVisibleEmployee(context, personId),
    findEntry(transaction, companyId, CATALOGS.vehicleTypes, vehicleTypeId),
  ]);
  if (!vehicleType) {
    throw new ValidationError({vehicleTypeId: VEHICLE_TYPE_MESSAGE});
  }
  const opening = {companyId, employeeId, vehicleTypeId, date, distance};
  const period = {vehicleTypeId, ...getTierPeriod(vehicleType, date)};
  const [previous] = await findPeriodTotals(transaction, opening, [period]);
  if (previous.openingDistance === distance) {
    return previous;
  }
  await replaceOpeningDistance(transaction, opening, period);
  await recordAuditEvents(transaction, context, [
    {
      action: 'changed',
      subjectType: 'opening distance',
      subjectId: vehicleTypeId,
      subjectName: vehicleType.name,
      employeeId,
      changes: [
        {
          field: 'openingDistance',
          oldValue: previous.openingDistance,
          newValue: distance,
          effectiveDate: period.startDate,
        },
      ],
    },
  ]);
  await repricePeriod(transaction, context, opening, 'opening_distance');
  const [total] = await findPeriodTotals(transaction, opening, [period]);
  return total;
}
