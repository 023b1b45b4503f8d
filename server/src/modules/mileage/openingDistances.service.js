import {sumDecimals} from '@tallyday/domain/common/decimal';
import {repriceTrips} from '@tallyday/domain/mileage/pricing';
import {hasTieredTable} from '@tallyday/domain/mileage/rates';
import {
  getTierPeriod,
  VEHICLE_TYPE_MESSAGE,
} from '@tallyday/domain/mileage/vehicleType';
import {ValidationError} from '../../lib/errors.js';
import {getVisibleEmployee} from '../access/policy.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {findEntries, findEntry} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {repricePeriod} from './repricing.service.js';
import {
  findCountedTrips,
  findOpeningDistances,
  findPeriodTotals,
  replaceOpeningDistance,
} from './tiers.repository.js';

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

async function resolveOpening(context, personId, body) {
  const {companyId} = context.actor;
  const {vehicleTypeId, distance} = body;
  const date = body.date ?? context.today;
  const [{id: employeeId}, vehicleType] = await Promise.all([
    getVisibleEmployee(context, personId),
    findEntry(
      context.database,
      companyId,
      CATALOGS.vehicleTypes,
      vehicleTypeId,
    ),
  ]);
  if (!vehicleType) {
    throw new ValidationError({vehicleTypeId: VEHICLE_TYPE_MESSAGE});
  }
  return {
    vehicleType,
    opening: {companyId, employeeId, vehicleTypeId, date, distance},
    period: {vehicleTypeId, ...getTierPeriod(vehicleType, date)},
  };
}

/** Returns the totals of the trips whose amounts `setOpeningDistance` would change. */
export async function previewOpeningDistance(context, personId, body) {
  const {database, actor} = context;
  const {opening, period} = await resolveOpening(context, personId, body);
  const [openings, trips] = await Promise.all([
    findOpeningDistances(database, opening),
    findCountedTrips(database, opening),
  ]);
  const otherOpenings = openings.filter(
    ({date}) => date < period.startDate || date > period.endDate,
  );
  const changes = repriceTrips(
    [opening, ...otherOpenings, ...trips],
    actor.currencyDigits,
  ).filter(({trip, price}) => price.amount !== trip.amount);
  return {
    tripCount: changes.length,
    oldAmount: sumDecimals(changes.map(({trip}) => trip.amount)),
    newAmount: sumDecimals(changes.map(({price}) => price.amount)),
  };
}

/** Returns the new total of the period that contains `body.date`. */
export async function setOpeningDistance(transaction, context, personId, body) {
  const {vehicleType, opening, period} = await resolveOpening(
    context,
    personId,
    body,
  );
  const [previous] = await findPeriodTotals(transaction, opening, [period]);
  if (previous.openingDistance === opening.distance) {
    return previous;
  }
  await replaceOpeningDistance(transaction, opening, period);
  await recordAuditEvents(transaction, context, [
    {
      action: 'changed',
      subjectType: 'opening distance',
      subjectId: vehicleType.id,
      subjectName: vehicleType.name,
      employeeId: opening.employeeId,
      changes: [
        {
          field: 'openingDistance',
          oldValue: previous.openingDistance,
          newValue: opening.distance,
          effectiveDate: period.startDate,
        },
      ],
    },
  ]);
  await repricePeriod(transaction, context, opening, 'opening_distance');
  const [total] = await findPeriodTotals(transaction, opening, [period]);
  return total;
}
