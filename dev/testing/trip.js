/** A valid body of `POST /requests`, dated before the test clock and the real one. */
export const TRIP = {
  type: 'mileage',
  date: '2025-01-06',
  fromPlace: 'Head office',
  toPlace: 'Port Klang',
  km: 10,
  purpose: 'Delivery',
};
