import {parseFields} from '@tallyday/domain/common/validation';

/** An error with a status and body that the HTTP contract defines. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(message = 'Sign in to continue.') {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message = 'You are not allowed to do this.') {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'not_found', 'This does not exist, or is not yours to see.');
  }
}

/** `details` are added to the response body. */
export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(message = 'This is too large to send.') {
    super(413, 'payload_too_large', message);
  }
}

/** `fields` maps each field that the user would change to its message. */
export class ValidationError extends ApiError {
  constructor(fields) {
    super(422, 'validation_failed', Object.values(fields)[0], {fields});
  }
}

export class RateLimitError extends ApiError {
  constructor(message = 'Too many attempts. Try again later.', details) {
    super(429, 'rate_limited', message, details);
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(cause, details) {
    super(
      503,
      'service_unavailable',
      'Tallyday is unavailable. Try again shortly.',
      details,
    );
    this.cause = cause;
  }
}

/** Returns `record`, or throws a 404 if it is missing. */
export function requireFound(record) {
  if (!record) {
    throw new NotFoundError();
  }
  return record;
}

/** Returns `input` parsed by the zod `schema`, or throws a 422. */
export function parseInput(schema, input) {
  const {value, fields} = parseFields(schema, input);
  if (fields) {
    throw new ValidationError(fields);
  }
  return value;
}

/** Throws a 422 if `fields`, the result of a domain rule, has an error. */
export function assertNoFieldErrors(fields) {
  if (fields && Object.keys(fields).length > 0) {
    throw new ValidationError(fields);
  }
}

/**
 * Creates a `catch` handler that turns the violation of a constraint named in
 * `fieldsByConstraint` into a 422 with those fields.
 */
export function mapConstraintErrors(fieldsByConstraint) {
  return error => {
    const fields = fieldsByConstraint[error.constraint];
    throw fields ? new ValidationError(fields) : error;
  };
}
