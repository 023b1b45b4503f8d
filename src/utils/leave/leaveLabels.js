export const HALF_DAY_LABELS = {first: 'First half', second: 'Second half'};
