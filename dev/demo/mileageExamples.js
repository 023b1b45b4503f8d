import {offsetPoint} from '../fakes/generatedDrive.js';
import {DEPOT, DRIVE_STOPS, ROUTES} from './demoData.js';

const TIER_LIMIT = 5000;

/** In the order of `DRIVE_STOPS`. */
const RECORDED_LEGS = [
  {startTime: '10:05', endTime: '10:21', recordedDistance: 6.8, distance: 6.8},
  {startTime: '11:10', endTime: '11:24', recordedDistance: 5, distance: 5},
  {
    startTime: '12:02',
    endTime: '12:19',
    recordedDistance: 5.9,
    distance: 6.4,
    gapMinutes: 3,
  },
];

/** Adds a tiered vehicle type in which the staff login's trip on `date` crosses `TIER_LIMIT`. */
async function addTieredVehicleType({clients: {hr, staff}, startDate}, date) {
  const {id} = await hr.post('/admin/vehicle-types', {name: 'Van'});
  await hr.post(`/admin/vehicle-types/${id}/rates`, {
    effectiveDate: startDate,
    tiers: [
      {upTo: TIER_LIMIT, rate: 0.85},
      {upTo: null, rate: 0.7},
    ],
  });
  await hr.put(`/admin/people/${staff.id}/opening-distances`, {
    vehicleTypeId: id,
    date,
    distance: TIER_LIMIT - 10,
  });
  return id;
}

/** Submits a recorded trip with expenses and comments, and a trip with a distance warning. */
export async function addMileageExamples(demo) {
  const {staff, supervisor} = demo.clients;
  // The only date on which the staff login's clock-in does not depend on a random draw.
  const date = demo.missingPunchDate;
  const {id} = await staff.post('/requests', {
    type: 'mileage',
    date,
    vehicleTypeId: await addTieredVehicleType(demo, date),
    fromPlace: DEPOT.name,
    purpose: 'Deliveries',
    legs: DRIVE_STOPS.map(({name, position}, index) => ({
      ...RECORDED_LEGS[index],
      toPlace: name,
      endPoint: offsetPoint(DEPOT, ...position),
    })),
    expenses: [
      {kind: 'toll', amount: 2.1},
      {kind: 'parking', amount: 4},
    ],
  });
  await supervisor.post(`/requests/${id}/comments`, {
    text: 'Why is the last leg longer than recorded?',
  });
  await staff.post(`/requests/${id}/comments`, {
    text: 'There was no signal in the tunnel.',
  });

  const [route] = ROUTES;
  await staff.post('/requests', {
    type: 'mileage',
    date: demo.today,
    ...route,
    km: route.km * 2,
  });
}
