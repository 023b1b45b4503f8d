import {registerCompany} from '../../apiClient.js';
import {createRegistration} from '../../testing/company.js';

const CATALOG_ENTRIES = [
  [
    'headOffice',
    'sites',
    {name: 'Head office', lat: 3.139, lng: 101.6869, radiusM: 100},
  ],
  ['archivedSite', 'sites', {name: 'Depot', lat: 3, lng: 101.4, radiusM: 200}],
  ['annualLeave', 'leave-types', {name: 'Annual leave', yearlyDays: 14}],
  [
    'unpaidLeave',
    'leave-types',
    {name: 'Unpaid leave', yearlyDays: null, isPaid: false},
  ],
  ['paidThenUnpaidLeave', 'leave-types', {name: 'Study leave', yearlyDays: 10}],
  [
    'unpaidThenPaidLeave',
    'leave-types',
    {name: 'Family leave', yearlyDays: 5, isPaid: false},
  ],
  ['meals', 'claim-categories', {name: 'Meals', capPerClaim: 250}],
  ['travel', 'claim-categories', {name: 'Travel'}],
  ['taxi', 'claim-categories', {name: 'Taxi', capPerClaim: 90}],
  ['archivedCategory', 'claim-categories', {name: 'Tools'}],
  ['deletedHoliday', 'holidays', {date: '2026-04-14', name: 'Founders Day'}],
  ['labourDay', 'holidays', {date: '2026-05-01', name: 'Labour Day'}],
];

export async function writeCompany(history) {
  const {clients, addPerson} = history;
  history.setTime('04-01', '08:00');
  clients.hr = await registerCompany(
    history.server,
    createRegistration({email: 'hr@example.com'}),
  );
  await clients.hr.patch('/admin/settings', {
    mileageRate: 0.6,
    monthlyWorkDays: 26,
    breakMinutes: 60,
    monthlyClaimCap: 300,
  });
  for (const entry of CATALOG_ENTRIES) {
    await history.addCatalogEntry(...entry);
  }
  await addPerson('supervisor', {
    name: 'Aisha Rahman',
    baseSalary: 5200,
    joinDate: '2023-02-13',
  });
  await addPerson('leaver', {
    name: "Daniel O'Neil",
    baseSalary: 4100,
    monthlyAllowances: 120,
  });
  const supervisorId = clients.supervisor.id;
  await addPerson('staff', {
    name: 'Ravi Kumar',
    supervisorId,
    baseSalary: 3000,
    monthlyAllowances: 150,
    joinDate: '2025-03-10',
  });
  await addPerson('nightWorker', {
    name: '陈美玲',
    supervisorId: clients.leaver.id,
    baseSalary: 2777.77,
    workStart: '22:00',
    workEnd: '06:00',
    workDays: [1, 2, 3, 4, 5, 6],
  });
  await addPerson('returner', {
    name: 'Farid Osman',
    supervisorId,
    baseSalary: 2600,
    monthlyAllowances: 75.5,
  });
}

export async function writeApril(history) {
  const {
    clients,
    setTime,
    postPunch,
    addPerson,
    addApprovedRequest,
    submitRequest,
    buildClaim,
    buildLeave,
    buildOvertime,
    buildTrip,
  } = history;
  await postPunch('staff', '04-06', '08:55', {
    note: 'Side gate',
    photoUrl: await history.uploadPhoto('staff'),
  });
  await addPerson('editedJoiner', {name: 'Grace Lim', baseSalary: 3333.33});
  await postPunch('staff', '04-06', '21:05');
  await postPunch('nightWorker', '04-06', '21:50', {lat: 3, lng: 101.4});
  await postPunch('nightWorker', '04-07', '06:05', {lat: null, lng: null});
  await postPunch('staff', '04-07', '09:25', {lat: 3.2});

  setTime('04-15');
  await addPerson('joiner', {
    name: 'Siti Noor',
    supervisorId: clients.supervisor.id,
    baseSalary: 2450,
    monthlyAllowances: 100,
  });
  setTime('04-22');
  await history.editPerson('returner', {
    active: false,
    terminationDate: '2026-04-21',
  });

  setTime('04-28');
  const approvedRequests = [
    [
      'leaveOverDeletedHoliday',
      'staff',
      buildLeave('unpaidLeave', '04-13', '04-15'),
    ],
    [
      'leaveOverAddedHoliday',
      'nightWorker',
      buildLeave('unpaidLeave', '04-20', '04-22'),
    ],
    [
      'paidLeaveOverAddedHoliday',
      'supervisor',
      buildLeave('annualLeave', '04-20', '04-22'),
    ],
    [
      'leaveAcrossLockedMonths',
      'joiner',
      buildLeave('unpaidLeave', '04-29', '05-05'),
    ],
    [
      'leaveAcrossPaidFlagChange',
      'staff',
      buildLeave('paidThenUnpaidLeave', '04-30', '05-04'),
    ],
    [
      'deductedFamilyLeave',
      'supervisor',
      buildLeave('unpaidThenPaidLeave', '04-09', '04-09'),
    ],
    [
      'unpaidHalfDay',
      'staff',
      buildLeave('unpaidLeave', '04-24', '04-24', {
        halfDay: true,
        halfDayPart: 'second',
      }),
    ],
    [
      'leaveBeforeEditedJoinDate',
      'editedJoiner',
      buildLeave('unpaidLeave', '04-08', '04-08'),
    ],
    ['claimUnderCap', 'staff', await buildClaim('staff', '04-08', 220.45)],
    [
      'claimOverCap',
      'staff',
      await buildClaim('staff', '04-09', 130.1, 'archivedCategory'),
    ],
    [
      'aprilTrip',
      'staff',
      buildTrip('04-07', {km: null, odometerStart: 1200, odometerEnd: 1243.5}),
    ],
    ['aprilOvertime', 'staff', buildOvertime('04-06')],
    ['overtimeOnDeletedHoliday', 'supervisor', buildOvertime('04-14')],
    ['overtimeOnAddedHoliday', 'leaver', buildOvertime('04-21')],
  ];
  for (const request of approvedRequests) {
    await addApprovedRequest(...request);
  }
  await submitRequest(
    'carriedOvertime',
    'staff',
    buildOvertime('04-25', {
      startTime: '22:00',
      endTime: '01:30',
      endsNextDay: true,
    }),
  );
  await submitRequest(
    'carriedClaim',
    'staff',
    await buildClaim('staff', '04-27', 85, 'taxi'),
  );
  await submitRequest(
    'carriedTrip',
    'staff',
    buildTrip('04-27', {km: 84, isRoundTrip: true}),
  );
  await submitRequest(
    'carriedUnpaidLeave',
    'staff',
    buildLeave('unpaidLeave', '04-17', '04-17'),
  );
  await submitRequest(
    'paidLeaveApprovedAfterLock',
    'joiner',
    buildLeave('paidThenUnpaidLeave', '04-23', '04-23'),
  );
  setTime('05-02');
  await history.lockMonth('aprilRun', '2026-04');
}
