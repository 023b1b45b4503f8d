import {addDays, getIsoWeekday, listDates} from '@tallyday/domain/common/dates';
import {millisecondsInMinute} from 'date-fns/constants';
import {createRandom} from '../random.js';
import {EXPENSES, ROUTES, SITES} from './demoData.js';
import {createClaimBody, decideRequest} from './demoRequests.js';

const SHIFT_MINUTES = 480;
const DECISION_DELAY_DAYS = 3;
const REJECTION_COMMENT = 'Please check the details and send it again.';

/**
 * Returns the `{timestamp, run}` events of the demo company's working days. A
 * person's `missingPunchDate` gets a clock-in only.
 */
export function planHistory({
  people,
  startDate,
  today,
  zone,
  holidayDates,
  leaveTypes,
  categories,
  receipts,
}) {
  const random = createRandom('demo');
  const drawBoolean = probability => random.getFraction() < probability;
  const events = [];

  function planPunch({client, site}, kind, timestamp) {
    const offset = drawBoolean(0.04) ? 0.05 : random.getFraction() * 0.0006;
    const location = drawBoolean(0.03)
      ? {}
      : {lat: site.lat + offset, lng: site.lng, accuracyM: 12};
    const delayMinutes = drawBoolean(0.03) ? 25 : 0;
    const body = {
      kind,
      deviceTime: zone.formatInstant(timestamp),
      note: offset > 0.01 ? "At a client's site" : null,
      ...location,
    };
    events.push({
      timestamp: timestamp + delayMinutes * millisecondsInMinute,
      run: () => client.post('/attendance', body),
    });
  }

  function planShift(person, date, extraMinutes) {
    const start = zone.getTimestamp(date, person.workStart);
    const arrivalMinutes = drawBoolean(0.1)
      ? random.getInteger(11, 30)
      : random.getInteger(-25, 6);
    planPunch(person, 'in', start + arrivalMinutes * millisecondsInMinute);
    if (date !== person.missingPunchDate) {
      planPunch(
        person,
        'out',
        start +
          (SHIFT_MINUTES + extraMinutes + random.getInteger(0, 25)) *
            millisecondsInMinute,
      );
    }
  }

  function planRequest(
    {client, approver},
    date,
    createBody,
    {canBeRejected = true} = {},
  ) {
    let request;
    const decision =
      canBeRejected && drawBoolean(0.08)
        ? {decision: 'reject', comment: REJECTION_COMMENT}
        : {decision: 'approve'};
    const minutes = random.getInteger(0, 50) * millisecondsInMinute;
    events.push(
      {
        timestamp: zone.getTimestamp(date, '19:05') + minutes,
        async run() {
          request = await client.post('/requests', await createBody());
        },
      },
      {
        timestamp:
          zone.getTimestamp(addDays(date, DECISION_DELAY_DAYS), '10:00') +
          minutes,
        run: () => decideRequest(approver, request, decision),
      },
    );
  }

  function planDay(person, date) {
    if (date === person.missingPunchDate) {
      planShift(person, date, 0);
      return;
    }
    const noticeDate = addDays(date, -DECISION_DELAY_DAYS - 1);
    if (noticeDate >= startDate && drawBoolean(0.06)) {
      const leaveTypeId = (
        drawBoolean(0.6) ? leaveTypes[0] : random.pickItem(leaveTypes)
      ).id;
      planRequest(
        person,
        noticeDate,
        () => ({type: 'leave', leaveTypeId, startDate: date, endDate: date}),
        {canBeRejected: false},
      );
      return;
    }
    if (drawBoolean(0.02)) {
      return;
    }
    const hasOvertime = person.workStart === '09:00' && drawBoolean(0.05);
    planShift(person, date, hasOvertime ? 120 : 0);
    if (hasOvertime) {
      planRequest(person, date, () => ({
        type: 'overtime',
        date,
        startTime: '17:00',
        endTime: '19:00',
        reason: 'Late container arrival',
      }));
    }
    if (drawBoolean(person.tripProbability)) {
      const route = random.pickItem(ROUTES);
      const detour = drawBoolean(0.12) && {
        km: route.km + 22,
        purpose: `${route.purpose}, road closed`,
      };
      planRequest(person, date, () => ({
        type: 'mileage',
        date,
        ...route,
        ...detour,
      }));
    }
    if (drawBoolean(0.07)) {
      const index = random.getInteger(0, EXPENSES.length - 1);
      planRequest(person, date, async () => ({
        ...(await createClaimBody(
          {categories, receipts},
          person.client,
          index,
        )),
        date,
      }));
    }
  }

  // Leave is requested ahead, so the plan runs past today.
  const dates = listDates(startDate, addDays(today, DECISION_DELAY_DAYS + 1));
  for (const [
    index,
    {workStart = '09:00', workDays = [1, 2, 3, 4, 5], ...person},
  ] of people.entries()) {
    const site = SITES[index % SITES.length];
    dates
      .filter(
        date =>
          workDays.includes(getIsoWeekday(date)) &&
          !holidayDates.includes(date),
      )
      .forEach(date => planDay({...person, workStart, site}, date));
    events.push({
      timestamp: zone.getTimestamp(addDays(today, -1), '09:00'),
      run: () => person.client.post('/notifications/read', {}),
    });
  }
  return events;
}
