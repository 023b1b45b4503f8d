import {formatInstantTime} from '@tallyday/domain/common/format';

/** "Clocked 08:35–12:00, 13:00–17:10" or "Clocked in 08:35", for the `dayPunches` of a request. */
export function describeDayPunches(punches) {
  if (punches.length === 0) {
    return 'No punches that day';
  }
  const periods = punches.flatMap(({kind, deviceTime}, index) => {
    const time = formatInstantTime(deviceTime);
    const nextPunch = punches[index + 1];
    if (kind === 'out') {
      return punches[index - 1]?.kind === 'in' ? [] : `out ${time}`;
    }
    return nextPunch?.kind === 'out'
      ? `${time}–${formatInstantTime(nextPunch.deviceTime)}`
      : `in ${time}`;
  });
  return `Clocked ${periods.join(', ')}`;
}
