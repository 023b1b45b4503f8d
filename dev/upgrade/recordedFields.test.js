import {expect, test} from 'vitest';
import {listDifferences} from './recordedFields.js';

const RECORDED = {items: [{net: 1}, {net: 2}], comment: null};

test('accepts added properties at any depth', () => {
  const actual = {
    items: [{net: 1, corrections: 0}, {net: 2}],
    comment: null,
    actions: [],
  };
  expect(listDifferences(actual, RECORDED)).toEqual([]);
});

test.each([
  [
    {items: [{net: 1.01}, {net: 2}]},
    '$.items[0].net: expected 1, received 1.01',
  ],
  [{items: [{net: '1'}, {net: 2}]}, '$.items[0].net: expected 1, received "1"'],
  [{items: [{net: 2}, {net: 1}]}, '$.items[0].net: expected 1, received 2'],
  [{items: [{net: 1}, {net: 2}, {}]}, '$.items.length: expected 2, received 3'],
  [{comment: undefined}, '$.comment: expected null, received undefined'],
])('reports the change %j', (changes, message) => {
  expect(listDifferences({...RECORDED, ...changes}, RECORDED)).toContain(
    message,
  );
});

test.each([
  ['\uFEFFa,b,c\r\n1,2,3\r\n', 0],
  ['\uFEFFa,b,c\r\n1,25,3\r\n', 1],
  ['\uFEFFc,a,b\r\n3,1,2\r\n', 1],
])('the CSV %j has %d differences', (actual, count) => {
  expect(listDifferences(actual, '\uFEFFa,b\r\n1,2\r\n')).toHaveLength(count);
});

test('an intended change replaces the recorded value', () => {
  expect(listDifferences({net: 1}, {net: 1}, '$', {'$.net': 2})).toEqual([
    '$.net: expected 2, received 1',
  ]);
});
