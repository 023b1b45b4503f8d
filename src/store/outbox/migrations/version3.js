function isRefusedForAge({kind, error}) {
  return kind === 'punch' && Boolean(error?.message?.includes('24 hours old'));
}

/** Queues a punch that was refused for its age again, so that it becomes a correction request. */
export function migrateToVersion3({isDraftUpdated, ...entry}) {
  return {
    ...entry,
    ...(isDraftUpdated && {isDraftChecked: true}),
    ...(isRefusedForAge(entry) && {status: 'waiting', error: undefined}),
  };
}
