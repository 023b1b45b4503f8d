export const APP_NAME = 'Tallyday';
export const APP_TAGLINE = 'Your hours, trips and pay';

export const REQUEST_TIMEOUT_MS = 15_000;

// A photo or an export on a weak signal needs longer than a JSON call.
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;
