import {createPayrollFixture} from '../../pay/test/payFixture.js';

/** `createPayrollFixture` on 17 June. `setDate` takes a `MM-DD` of 2026. */
export async function createTermsFixture(backend, options) {
  const payroll = await createPayrollFixture(backend, options);
  const setDate = (monthDay, time = '08:00') =>
    backend.clock.set(`2026-${monthDay}T${time}:00+08:00`);
  const sendEdit = ({id}, changes) =>
    payroll.hr.send('PATCH', `/admin/people/${id}`, changes);
  setDate('06-17');
  return {
    ...payroll,
    setDate,
    sendEdit,
    editPerson: ({id}, changes) =>
      payroll.hr.patch(`/admin/people/${id}`, changes),
    getPerson: ({id}) => payroll.hr.get(`/admin/people/${id}`),
  };
}
