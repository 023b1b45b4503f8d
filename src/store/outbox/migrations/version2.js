/** In version 1, a claim was the only request with `attachments`. */
export function migrateToVersion2(entry) {
  if (entry.kind !== 'request') {
    return {...entry, hasPhotoField: true};
  }
  return {
    ...entry,
    hasPhotoField: entry.body.type === 'claim',
    ...(entry.record && {record: {attachments: [], ...entry.record}}),
  };
}
