import {expect, test} from 'vitest';
import {hashBody} from './idempotency.js';

const BODY = {km: 10, legs: [{toPlace: 'Depot', distance: 10}]};

test('omitted optional fields and key order do not change the hash', () => {
  expect(
    hashBody({
      legs: [{distance: 10, toPlace: 'Depot', note: null}],
      km: 10,
      isShared: false,
      expenses: [],
    }),
  ).toEqual(hashBody(BODY));
});

test.each([
  {km: 0},
  {isShared: true},
  {commute: 0},
  {legs: [{toPlace: 'Depot', distance: 11}]},
])('an entered %j changes the hash', changes => {
  expect(hashBody({...BODY, ...changes})).not.toEqual(hashBody(BODY));
});
