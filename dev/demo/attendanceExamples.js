import {addDays} from '@tallyday/domain/common/dates';
import {offsetPoint} from '../fakes/generatedDrive.js';
import {DEPOT} from './demoData.js';
import {findNextMonday} from './demoDates.js';

/** Plans a night on a rest day, with doubtful punch evidence and overtime beyond the punches. */
function planNightCover({clients: {amir}, today, zone}) {
  const monday = findNextMonday(addDays(today, -7));
  const sunday = addDays(monday, -1);
  const formatInstant = (date, time) =>
    zone.formatInstant(zone.getTimestamp(date, time));
  return [
    {
      timestamp: zone.getTimestamp(sunday, '21:56'),
      run: () =>
        amir.post('/attendance', {
          kind: 'in',
          deviceTime: formatInstant(sunday, '21:56'),
          ...offsetPoint(DEPOT, DEPOT.radiusM + 120, 0),
          accuracyM: 400,
          note: 'Covering the night shift',
        }),
    },
    {
      timestamp: zone.getTimestamp(monday, '04:14'),
      run: () =>
        amir.post('/attendance', {
          kind: 'out',
          deviceTime: formatInstant(monday, '04:02'),
          sentAt: formatInstant(monday, '04:02'),
          ...offsetPoint(DEPOT, 0, 0),
          accuracyM: 5,
          isMocked: true,
        }),
    },
    {
      timestamp: zone.getTimestamp(monday, '12:30'),
      run: () =>
        amir.post('/requests', {
          type: 'overtime',
          date: sunday,
          startTime: '21:00',
          endTime: '04:00',
          endsNextDay: true,
          reason: 'Night cover',
        }),
    },
  ];
}

function planPunchCorrection({clients: {meiling}, missingPunchDate, zone}) {
  return {
    timestamp: zone.getTimestamp(addDays(missingPunchDate, 1), '12:10'),
    run: () =>
      meiling.post('/requests', {
        type: 'punch_correction',
        kind: 'out',
        deviceTime: zone.formatInstant(
          zone.getTimestamp(missingPunchDate, '17:00'),
        ),
        reason: 'My battery ran out',
      }),
  };
}

/** Returns `{timestamp, run}` events, all before `demo.today`. */
export function planAttendanceExamples(demo) {
  return [...planNightCover(demo), planPunchCorrection(demo)];
}
