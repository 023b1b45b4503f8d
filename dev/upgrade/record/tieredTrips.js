const RECORDED_LEGS = [
  {
    toPlace: 'Sunway Medical',
    distance: 6.8,
    recordedDistance: 6.8,
    startTime: '10:05',
    endTime: '10:21',
    endPoint: {lat: 3.0665, lng: 101.6086},
  },
  {
    toPlace: 'IOI Mall',
    distance: 16.4,
    recordedDistance: 15.9,
    startTime: '11:10',
    endTime: '11:34',
    gapMinutes: 3,
    endPoint: {lat: 3.0457, lng: 101.6181},
  },
  {toPlace: 'Head office', distance: 21},
];

/** Writes a tiered vehicle type, and a trip that crosses its limit and is then repriced. */
export async function writeTieredTrips(history) {
  const {
    clients: {hr, staff},
    ids,
    buildTrip,
    submitRequest,
  } = history;
  await history.addCatalogEntry('van', 'vehicle-types', {
    name: 'Van',
    resetPeriod: 'year',
    yearStart: '04-06',
  });
  const vehicleTypeId = ids.van;
  for (const [effectiveDate, rate] of [
    ['2026-06-01', 0.85],
    ['2026-07-01', 0.9],
  ]) {
    await hr.post(`/admin/vehicle-types/${vehicleTypeId}/rates`, {
      effectiveDate,
      tiers: [
        {upTo: 5000, rate},
        {upTo: null, rate: 0.45},
      ],
    });
  }
  await hr.put(`/admin/people/${staff.id}/opening-distances`, {
    vehicleTypeId,
    date: '2026-06-01',
    distance: 4970,
  });

  await submitRequest(
    'rejectedTieredTrip',
    'staff',
    buildTrip('06-09', {vehicleTypeId, km: 20}),
  );
  await history.addApprovedRequest('tripWithStops', 'staff', {
    type: 'mileage',
    date: '2026-06-10',
    vehicleTypeId,
    fromPlace: 'Head office',
    purpose: 'Service calls',
    legs: RECORDED_LEGS,
    commuteDistance: 4,
    expenses: [
      {kind: 'toll', amount: 2.1},
      {kind: 'parking', amount: 4},
    ],
    attachments: [await history.uploadPhoto('staff')],
  });
  await submitRequest(
    'pendingTieredTrip',
    'staff',
    buildTrip('06-11', {
      vehicleTypeId,
      km: 8,
      toPlace: 'KL Sentral',
      expenses: [{kind: 'parking', amount: 18}],
    }),
  );
  await history.decideRequest('rejectedTieredTrip', 'supervisor', {
    decision: 'reject',
    comment: 'That was the car',
  });
  await submitRequest(
    'resubmittedTrip',
    'staff',
    buildTrip('06-09', {km: 20, sourceRequestId: ids.rejectedTieredTrip}),
  );
}
