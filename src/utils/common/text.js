/** Joins the parts of a row's detail line, skipping empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Asia/Kuala_Lumpur" becomes "Kuala Lumpur, Asia". */
export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}
