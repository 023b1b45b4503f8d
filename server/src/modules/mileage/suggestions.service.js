import {addDays} from '@tallyday/domain/common/dates';
import {
  calculateTotalDistance,
  convertDistance,
  roundDistance,
} from '@tallyday/domain/mileage/distance';
import {omitRecording} from '@tallyday/domain/mileage/legs';
import {hasTieredTable} from '@tallyday/domain/mileage/rates';
import {
  getFirstVehicleTypeId,
  getTierPeriod,
} from '@tallyday/domain/mileage/vehicleType';
import {buildPage} from '../../lib/pagination.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {
  findKnownDistances,
  findLatestTrips,
  findOdometers,
  findPlaces,
  findRoutes,
  findStops,
} from './suggestions.repository.js';
import {findPeriodTotals} from './tiers.repository.js';

// The form prices a trip of up to this age exactly.
const PERIOD_HISTORY_DAYS = 365;

function presentRoute({medianDistance, legs, ...route}, unit) {
  const distance =
    medianDistance === null
      ? route.distance
      : roundDistance(
          calculateTotalDistance(medianDistance, route.isRoundTrip),
        );
  return {
    ...route,
    legs: legs.length > 1 ? legs.map(omitRecording) : [],
    distance,
    km: convertDistance(distance, unit, 'km'),
  };
}

export async function listRoutes({database, actor}, query) {
  return buildPage(
    await findRoutes(database, actor, query),
    query.limit,
    row => row.sortKeys,
    row => presentRoute(row, actor.distanceUnit),
  );
}

function listRecentPeriods(vehicleType, today) {
  const periods = [];
  let date = today;
  while (date >= addDays(today, -PERIOD_HISTORY_DAYS)) {
    const period = getTierPeriod(vehicleType, date);
    periods.push({vehicleTypeId: vehicleType.id, ...period});
    date = addDays(period.startDate, -1);
  }
  return periods;
}

async function listRecentPeriodTotals({database, actor, today}) {
  const {companyId, id: employeeId} = actor;
  const periods = (
    await findEntries(database, companyId, CATALOGS.vehicleTypes)
  )
    .filter(hasTieredTable)
    .flatMap(vehicleType => listRecentPeriods(vehicleType, today));
  return periods.length === 0
    ? []
    : findPeriodTotals(database, {companyId, employeeId}, periods);
}

export async function getSuggestions(context) {
  const {database, actor} = context;
  const firstVehicleTypeId = getFirstVehicleTypeId(actor.companyId);
  const [places, knownDistances, stops, odometers, latestTrips, periodTotals] =
    await Promise.all([
      findPlaces(database, actor),
      findKnownDistances(database, actor),
      findStops(database, actor),
      findOdometers(database, actor, firstVehicleTypeId),
      findLatestTrips(database, actor),
      listRecentPeriodTotals(context),
    ]);
  const [lastTrip] = latestTrips;
  return {
    places,
    knownDistances,
    stops,
    odometers,
    periodTotals,
    latestTrips,
    lastOdometer:
      odometers.find(({vehicleTypeId}) => vehicleTypeId === firstVehicleTypeId)
        ?.reading ?? null,
    lastPurpose: lastTrip?.purpose ?? null,
    lastVehicleTypeId: lastTrip?.vehicleTypeId ?? null,
  };
}
