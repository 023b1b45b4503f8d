const RETRYABLE_CODES = [
  'unauthenticated',
  'rate_limited',
  'unexpected_response',
];

/** Whether sending the same entry again would fail with `error` again. */
export function isNonRetryableError(error) {
  const {statusCode, code} = error.body ?? {};
  // A reverse proxy answers 413 itself, without the API's error code.
  return (
    statusCode === 413 ||
    (statusCode >= 400 && statusCode < 500 && !RETRYABLE_CODES.includes(code))
  );
}
