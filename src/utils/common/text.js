/** Joins the parts of a row's detail line, skipping empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "punch_correction" becomes "Punch correction". Labels an API value that the app does not know. */
export function formatIdentifier(identifier) {
  return identifier
    .replaceAll('_', ' ')
    .replace(/^./, letter => letter.toUpperCase());
}

/** "Asia/Kuala_Lumpur" becomes "Kuala Lumpur, Asia". */
export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}
