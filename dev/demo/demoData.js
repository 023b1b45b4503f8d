export const DEMO_PASSWORD = 'tallyday-demo';
export const DEMO_TIME_ZONE = 'Asia/Kuala_Lumpur';

export const DEMO_LOGINS = {
  HR: 'hr@example.com',
  Supervisor: 'supervisor@example.com',
  Staff: 'staff@example.com',
};

export const DEPOT = {name: 'Depot', lat: 3.0733, lng: 101.5185, radiusM: 300};

export const SITES = [
  {name: 'Head office', lat: 3.1478, lng: 101.6953, radiusM: 150},
  DEPOT,
];

export const LEAVE_TYPES = [
  {name: 'Annual leave', yearlyDays: 14, carryOverLimit: 5},
  {name: 'Medical leave', yearlyDays: 14},
  {name: 'Family leave', yearlyDays: 5, allowHalfDay: false},
  {name: 'Unpaid leave', yearlyDays: null, isPaid: false},
];

export const CLAIM_CATEGORIES = [
  {name: 'Meals', capPerClaim: 80},
  {name: 'Parking and tolls', capPerClaim: 60},
  {name: 'Equipment', capPerClaim: null},
];

/** In the order of `CLAIM_CATEGORIES`. */
export const EXPENSES = [
  {
    merchant: 'Restoran Seri Melur',
    reason: 'Lunch with a client',
    amount: 48.9,
  },
  {merchant: 'Port Klang Parking', reason: 'Parking at the port', amount: 18},
  {merchant: 'Ace Safety Supply', reason: 'Safety boots', amount: 129},
];

export const ROUTES = [
  {
    fromPlace: 'Head office',
    toPlace: 'Port Klang',
    km: 84,
    isRoundTrip: true,
    purpose: 'Site inspection',
  },
  {
    fromPlace: 'Head office',
    toPlace: 'Shah Alam',
    km: 25,
    purpose: 'Client visit',
  },
  {fromPlace: 'Depot', toPlace: 'Port Klang', km: 42, purpose: 'Delivery'},
  {
    fromPlace: 'Head office',
    toPlace: 'Putrajaya',
    km: 36.8,
    purpose: 'Permit renewal',
  },
];

/** The round from the depot; `position` is in metres east and north of it. */
export const DRIVE_STOPS = [
  {name: 'Subang Medical', position: [4200, 2600]},
  {name: 'Bukit Jelutong Bakery', position: [1500, 4900]},
  {name: DEPOT.name, position: [0, 0]},
];

export const SUPERVISOR = {
  name: 'Aisha Rahman',
  email: DEMO_LOGINS.Supervisor,
  baseSalary: 5200,
  monthlyAllowances: 400,
};

export const STAFF = {
  name: 'Ravi Kumar',
  email: DEMO_LOGINS.Staff,
  baseSalary: 3000,
  monthlyAllowances: 150,
};

const EARLY_SHIFT = {workStart: '06:00', workEnd: '14:00'};

/** The supervisor's reports other than `STAFF`. */
export const REPORTS = [
  {name: 'Mei Ling Tan', email: 'meiling@example.com', baseSalary: 3600},
  {
    name: 'Amir Hassan',
    email: 'amir@example.com',
    baseSalary: 2800,
    ...EARLY_SHIFT,
    workDays: [2, 3, 4, 5, 6],
  },
  {name: 'Chloe Wong', email: 'chloe@example.com', baseSalary: 3400},
  {
    name: 'Farah Yusof',
    email: 'farah@example.com',
    baseSalary: 3100,
    ...EARLY_SHIFT,
    workDays: [1, 4, 5, 6, 7],
  },
  {
    name: 'Jason Ong',
    email: 'jason@example.com',
    baseSalary: 2950,
    ...EARLY_SHIFT,
    workDays: [1, 2, 3, 6, 7],
  },
  {name: 'Nurul Izzah', email: 'nurul@example.com', baseSalary: 3250},
  {
    name: 'Siva Pillai',
    email: 'siva@example.com',
    baseSalary: 2900,
    workStart: '22:00',
    workEnd: '06:00',
  },
];
