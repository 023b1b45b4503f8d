/** Returns `{label, tone}` for a person who cannot sign in, else null. */
export function getPersonStatus({active, isActivated}) {
  if (!active) {
    return {label: 'Deactivated', tone: 'neutral'};
  }
  return isActivated ? null : {label: 'Invited', tone: 'warning'};
}
