import {expect, test} from 'vitest';
import {calculateDistance, findNearestSite} from './geo.js';

test.each([
  [{lat: 3, lng: 101}, {lat: 3, lng: 101}, 0],
  [{lat: 0, lng: 0}, {lat: 1, lng: 0}, 111_195],
  [{lat: 60, lng: 179.9995}, {lat: 60, lng: -179.9995}, 56],
  [{lat: 10, lng: 20}, {lat: -10, lng: -160}, 20_015_114],
])('%o to %o is %d metres', (origin, destination, expected) => {
  expect(Math.round(calculateDistance(origin, destination))).toBe(expected);
});

test('the containing site can be further away than the nearest one', () => {
  const sites = [
    {name: 'Region', lat: 0.05, lng: 0, radiusM: 10_000},
    {name: 'Port', lat: 0.01, lng: 0, radiusM: 2000},
    {name: 'Kiosk', lat: 0.001, lng: 0, radiusM: 50},
  ];
  expect(findNearestSite(sites, {lat: 0, lng: 0})).toMatchObject({
    nearest: {site: {name: 'Kiosk'}, distanceM: expect.closeTo(111.2, 1)},
    containing: {site: {name: 'Port'}},
  });
});

test('without sites there is no nearest site', () => {
  expect(findNearestSite([], {lat: 0, lng: 0})).toEqual({
    nearest: null,
    containing: null,
  });
});
