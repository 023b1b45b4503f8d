import {expect, test} from 'vitest';
import {emailSchema} from './auth.js';

test.each([
  'r&d@example.com',
  "o'neil+pay@mail.example.co.uk",
  'a!#$%*/=?^_`{|}~-z@example.com',
  '007@3m.example',
  'josé@münchen.example',
  'ivan@example.xn--p1ai',
  '美玲@例子.中国',
])('accepts %s', email => {
  expect(emailSchema.parse(email)).toBe(email);
});

test('ignores case, outer spaces and how an accent is composed', () => {
  expect(emailSchema.parse(' JOSE\u0301@Example.com\u00a0')).toBe(
    'jos\u00e9@example.com',
  );
});

test.each([
  'lee@example',
  'lee@example.c',
  'lee@example,com',
  'lee@@example.com',
  '.lee@example.com',
  'lee.@example.com',
  'lee..tan@example.com',
  'lee@example..com',
  'lee@example.com.',
  'lee@127.0.0.1',
  'lee tan@example.com',
  'lee@example.com,tan@example.com',
  'Lee <lee@example.com>',
  'lee@example.com\nbcc: tan@example.com',
  'lee\u200b@example.com',
])('refuses %j', email => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});
