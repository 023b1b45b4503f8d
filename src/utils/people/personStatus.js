/** Returns `{label, tone}` for a person who cannot sign in or is leaving, else null. */
export function getPersonStatus({active, isActivated, terminationDate}) {
  if (!active) {
    return {label: 'Deactivated', tone: 'neutral'};
  }
  if (terminationDate) {
    return {label: 'Leaving', tone: 'warning'};
  }
  return isActivated ? null : {label: 'Invited', tone: 'warning'};
}
