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
