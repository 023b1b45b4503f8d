import {addDays, getMonth} from '@tallyday/domain/common/dates';
import {findNextMonday} from './demoDates.js';

/** Imports a future joiner, who stays uninvited. */
function importPerson({clients: {hr, supervisor}, today}) {
  const rows = [
    'Name,E-mail,Supervisor,Base salary,Join date',
    `Priya Nair,priya@example.com,${supervisor.email},3150,${findNextMonday(addDays(today, 7))}`,
  ];
  const form = new FormData();
  form.append('file', new Blob([rows.join('\n')]), 'people.csv');
  return hr.post('/admin/imports/people', form);
}

/**
 * Adds a notice period, an imported person, and this month's draft pay run, in
 * which the staff login has an adjustment and a correction for a back-dated raise.
 */
export async function addAdministrationExamples(demo) {
  const {clients, startDate, today} = demo;
  const {hr, staff, jason} = clients;
  const month = getMonth(today);
  await hr.patch(`/admin/people/${jason.id}`, {
    terminationDate: addDays(today, 28),
  });
  await importPerson(demo);
  await hr.patch(`/admin/people/${staff.id}`, {
    baseSalary: 3300,
    effectiveDate: startDate,
  });
  await hr.post('/admin/pay-adjustments', {
    employeeId: staff.id,
    month,
    amount: 250,
    description: 'Safe driving bonus',
  });
  await hr.post('/admin/pay-runs/run', {month});
}
