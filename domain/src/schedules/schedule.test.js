import {expect, test} from 'vitest';
import {
  findEffectiveEntry,
  getScheduledMinutes,
  recordScheduleChange,
} from './schedule.js';

const createEntry = (effectiveDate, workStart) => ({effectiveDate, workStart});
const firstEntry = createEntry('2026-06-01', '09:00');

test('a change applies from its date, and the first entry covers earlier dates', () => {
  const history = recordScheduleChange(
    [firstEntry],
    createEntry('2026-06-10', '08:00'),
  );
  const starts = ['2026-01-01', '2026-06-09', '2026-06-10'].map(
    date => findEffectiveEntry(history, date).workStart,
  );
  expect(starts).toEqual(['09:00', '09:00', '08:00']);
});

test('a second change on one date replaces the first', () => {
  const history = [firstEntry, createEntry('2026-06-10', '08:00')];
  const replacement = createEntry('2026-06-10', '07:00');
  expect(recordScheduleChange(history, replacement)).toEqual([
    firstEntry,
    replacement,
  ]);
  expect(
    recordScheduleChange(history, createEntry('2026-06-10', '09:00')),
  ).toEqual([firstEntry]);
});

test('an overnight schedule spans midnight', () => {
  expect(getScheduledMinutes({workStart: '22:00', workEnd: '06:00'})).toBe(480);
});
