// Applies each operation to the API and to the inputs of payModel.js.
import {buildOvertime, buildTrip, createPayrollFixture} from './payFixture.js';
import {listCountedDates, listMonthDates} from './payModel.js';

export const MONTHS = ['2026-06', '2026-07', '2026-08', '2026-09', '2026-10'];
export const DATES = MONTHS.slice(0, 3).flatMap(listMonthDates);

const WORK_WEEKS = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6],
  [2, 4],
];

const convertToAmount = cents => Number(cents) / 100;
const selectEntry = (entries, choice) => entries[choice % entries.length];

function createPerson({id}, fields) {
  return {
    id,
    joinDate: '2026-06-01',
    baseSalary: {'': 300_000n},
    monthlyAllowances: {'': 0n},
    requests: [],
    adjustments: [],
    monthsPaidElsewhere: [],
    ...fields,
  };
}

async function submitRequests({buildClaim, buildLeave, submitRequest}) {
  const bodies = [
    buildLeave('2026-06-10', '2026-06-15'),
    buildLeave('2026-06-26', '2026-07-03'),
    buildLeave('2026-07-29', '2026-08-28'),
    ...['06-02', '06-20', '07-14'].map(day => buildOvertime(`2026-${day}`)),
    buildClaim(150.5, '2026-06-03'),
    buildClaim(79.9, '2026-06-17'),
    buildClaim(210.35, '2026-07-08'),
    buildTrip(25, '2026-06-09'),
  ];
  const requests = [];
  for (const body of bodies) {
    const {id, amount} = await submitRequest(body);
    const {date, startDate = date, endDate = date} = body;
    requests.push({
      id,
      type: body.type,
      status: 'pending',
      dates: DATES.filter(day => day >= startDate && day <= endDate),
      cents: BigInt(Math.round((amount ?? 0) * 100)),
    });
  }
  return requests;
}

/** Returns the inputs, and `operations` that take `{date, choice}`, a date and an integer. */
export async function createPaySimulation(backend) {
  const payroll = await createPayrollFixture(backend);
  const {hr} = payroll;
  const staff = createPerson(payroll.staff, {
    requests: await submitRequests(payroll),
  });
  backend.clock.set('2026-10-15T12:00:00+08:00');
  const people = [staff];
  const company = {
    workDays: {'': WORK_WEEKS[0]},
    breakMinutes: {'': 0},
    monthlyWorkDays: {'': 26},
    monthlyClaimCap: {'': null},
    holidays: new Map(),
  };
  const lockedRuns = [];
  const selectPerson = choice => selectEntry([staff, ...people], choice);
  const listMonthsPaidElsewhere = joinDate =>
    lockedRuns.some(({month}) => joinDate < month)
      ? lockedRuns.map(({month}) => month)
      : [];
  const hasLockedLine = ({id}) =>
    lockedRuns.some(({lines}) => lines.some(line => line.employeeId === id));
  const editPerson = ({id}, changes) =>
    hr.patch(`/admin/people/${id}`, changes);

  const createPersonChange =
    field =>
    ({date, choice}) => {
      const person = selectPerson(choice);
      person[field][date] = BigInt(choice);
      return editPerson(person, {
        [field]: convertToAmount(choice),
        effectiveDate: date,
      });
    };
  function changeSetting(field, effectiveDate, value, modelValue = value) {
    company[field][effectiveDate] = modelValue;
    return hr.patch('/admin/settings', {[field]: value, effectiveDate});
  }
  const createStatusChange =
    (oldStatus, sendChange) =>
    async ({choice}) => {
      const request = selectEntry(
        staff.requests.filter(({status}) => status === oldStatus),
        choice,
      );
      // Leave that the calendar has emptied cannot be acted on.
      if (
        request &&
        (request.type !== 'leave' ||
          listCountedDates(company, staff, request).length > 0)
      ) {
        request.status = await sendChange(request, choice);
      }
    };

  // Sends three overlapping cancellations at once. For leave, they may select a part.
  async function cancelConcurrently(request, choice) {
    const dates = listCountedDates(company, staff, request);
    const isPartial = request.type === 'leave' && choice & 16;
    const startDates = [5, 5, 9].map(shift =>
      isPartial ? selectEntry(dates, choice >> shift) : request.dates[0],
    );
    await Promise.all(
      [hr, payroll.supervisor, hr].map((client, index) =>
        client.send('POST', `/requests/${request.id}/cancel`, {
          reason: 'Mistake',
          startDate: startDates[index],
        }),
      ),
    );
    const isRemaining = date => startDates.every(startDate => date < startDate);
    if (!dates.some(isRemaining)) {
      return 'cancelled';
    }
    request.dates = request.dates.filter(isRemaining);
    return 'approved';
  }

  const operations = {
    changeSalary: createPersonChange('baseSalary'),
    changeAllowances: createPersonChange('monthlyAllowances'),
    changeWorkWeek: ({date, choice}) =>
      changeSetting('workDays', date, selectEntry(WORK_WEEKS, choice)),
    changeBreak: ({date, choice}) =>
      changeSetting('breakMinutes', date, choice % 90),
    changeWorkDayCount: ({date, choice}) =>
      changeSetting(
        'monthlyWorkDays',
        `${date.slice(0, 7)}-01`,
        18 + (choice % 12),
      ),
    changeCap: ({date, choice}) =>
      changeSetting(
        'monthlyClaimCap',
        `${date.slice(0, 7)}-01`,
        50 + (choice % 200),
        BigInt(50 + (choice % 200)) * 100n,
      ),
    approveRequest: createStatusChange(
      'pending',
      async ({id}) => (await payroll.approveRequest({id, version: 1})).status,
    ),
    cancelRequest: createStatusChange('approved', cancelConcurrently),
    async toggleHoliday({choice}) {
      const date = selectEntry(
        selectEntry(staff.requests.slice(0, 6), choice).dates,
        choice >> 3,
      );
      if (company.holidays.has(date)) {
        await hr.delete(`/admin/holidays/${company.holidays.get(date).id}`);
        company.holidays.delete(date);
      } else {
        company.holidays.set(
          date,
          await hr.post('/admin/holidays', {date, name: 'Festival'}),
        );
      }
    },
    async addPerson({date: joinDate}) {
      const body = {
        name: 'Chloe Wong',
        email: `${people.length}.${hr.email}`,
        baseSalary: 3000,
        joinDate,
      };
      people.push(
        createPerson(await hr.post('/admin/people', body), {
          joinDate,
          monthsPaidElsewhere: listMonthsPaidElsewhere(joinDate),
        }),
      );
    },
    async changeJoinDate({date, choice}) {
      const person = selectEntry(people, choice);
      if (!person.lastDay || date <= person.lastDay) {
        person.joinDate = date;
        // Everyone but `staff` was added today.
        if (person !== staff && !hasLockedLine(person)) {
          person.monthsPaidElsewhere = listMonthsPaidElsewhere(date);
        }
        await editPerson(person, {joinDate: date});
      }
    },
    async changeLastDay({date, choice}) {
      const person = selectEntry(people, choice);
      if (date >= person.joinDate) {
        person.lastDay = date;
        await editPerson(person, {terminationDate: date});
      }
    },
    addAdjustment({choice}) {
      const {id: employeeId, adjustments} = selectPerson(choice);
      const months = MONTHS.slice(lockedRuns.length);
      const range = {month: months[0], endMonth: selectEntry(months, choice)};
      const cents = BigInt(2 * choice - 700_001);
      adjustments.push({...range, cents});
      return payroll.addAdjustment(convertToAmount(cents), {
        employeeId,
        ...range,
      });
    },
    async lockMonth() {
      const month = MONTHS[lockedRuns.length];
      for (const request of staff.requests) {
        const [firstDate] =
          request.type === 'leave'
            ? request.dates
            : listCountedDates(company, staff, request);
        if (request.status === 'approved' && firstDate?.slice(0, 7) <= month) {
          request.takenMonth ??= month;
        }
      }
      const run = await payroll.lockMonth(month);
      lockedRuns.push({...run, lines: await payroll.listLines(run)});
    },
  };
  return {payroll, company, people, lockedRuns, operations};
}
