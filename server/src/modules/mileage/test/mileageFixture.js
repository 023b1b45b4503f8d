import {buildTrip} from '../../requests/test/fixtures.js';

/** `buildTiers(0.85, 500, 0.75)` is 0.85 up to 500, then 0.75. */
export function buildTiers(rate, upTo = null, ...laterValues) {
  return [{upTo, rate}, ...(upTo === null ? [] : buildTiers(...laterValues))];
}

/** Adds a vehicle type with `tiers`. `submitTrip(distance, fields)` submits one for `staff`. */
export async function addVehicleType({hr, staff}, tiers, fields) {
  const {id} = await hr.post('/admin/vehicle-types', {
    name: 'Van',
    resetPeriod: 'month',
    ...fields,
  });
  const addTable = (newTiers, effectiveDate) =>
    hr.post(`/admin/vehicle-types/${id}/rates`, {
      tiers: newTiers,
      effectiveDate,
    });
  await addTable(tiers);
  return {
    id,
    addTable,
    submitTrip: (distance, tripFields, client = staff) =>
      client.post(
        '/requests',
        buildTrip({vehicleTypeId: id, km: null, distance, ...tripFields}),
      ),
  };
}

/** Runs and locks `month`, and returns the line of `staff`. */
export async function lockMonth({hr, staff}, month) {
  const {id, version} = await hr.post('/admin/pay-runs/run', {month});
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
  const {items} = await staff.get('/payslips');
  return staff.get(`/payslips/${items.find(item => item.month === month).id}`);
}
