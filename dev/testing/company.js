import {addActivatedPerson, registerCompany} from '../apiClient.js';

export const TEST_PASSWORD = 'correct horse battery';

let emailCount = 0;

export function createEmail(prefix = 'person') {
  emailCount += 1;
  return `${prefix}${emailCount}@example.com`;
}

export function createRegistration(overrides) {
  return {
    companyName: 'Selat Logistics',
    currency: 'MYR',
    timeZone: 'Asia/Kuala_Lumpur',
    workStart: '09:00',
    workEnd: '17:00',
    name: 'Hana Idris',
    email: createEmail('hana'),
    password: TEST_PASSWORD,
    ...overrides,
  };
}

/**
 * Creates a company with 26 monthly work days and a mileage rate of 0.60.
 * `addPerson(fields)` returns the client of a new person who earns 3000.
 */
export async function createCompany(backend, {registration, settings} = {}) {
  const hr = await registerCompany(
    backend.server,
    createRegistration(registration),
  );
  await hr.patch('/admin/settings', {
    mileageRate: 0.6,
    monthlyWorkDays: 26,
    ...settings,
  });
  const addPerson = fields =>
    addActivatedPerson(backend, hr, {
      name: 'Mei Ling Tan',
      email: createEmail(),
      baseSalary: 3000,
      ...fields,
    });
  return {hr, addPerson};
}

/** Like `createCompany`, with a `supervisor` and their report, `staff`. */
export async function createTeam(backend, options) {
  const company = await createCompany(backend, options);
  const supervisor = await company.addPerson({name: 'Aisha Rahman'});
  const staff = await company.addPerson({
    name: 'Ravi Kumar',
    supervisorId: supervisor.id,
    ...options?.staff,
  });
  return {...company, supervisor, staff};
}
