import {expect, test} from 'vitest';
import {getRequestType} from './requestTypes.js';

test.each([
  [15, [], false],
  [15.01, [], true],
  [15.01, ['/uploads/receipt'], false],
])(
  'needsReview of a trip of 30 with a toll of %d and the receipts %j is %s',
  (amount, attachments, expected) => {
    const trip = {amount: 30, expenses: [{kind: 'toll', amount}], attachments};
    expect(getRequestType('mileage').needsReview(trip)).toBe(expected);
  },
);

test.each(['punch_correction', 'cancellation'])(
  'every %s needs review',
  type => {
    expect(getRequestType(type).needsReview({type})).toBe(true);
  },
);
