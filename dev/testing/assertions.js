import {expect} from 'vitest';

/** Asserts a 422 whose `fields` names `field`. */
export function expectFieldError(response, field) {
  expect({status: response.status, ...response.body}).toMatchObject({
    status: 422,
    code: 'validation_failed',
    fields: {[field]: expect.any(String)},
  });
}

export function expectError(response, status, code) {
  expect({status: response.status, code: response.body.code}).toEqual({
    status,
    code,
  });
}
