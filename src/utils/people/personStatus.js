const INVITATION_STATUSES = {
  not_invited: {
    label: 'Not invited',
    tone: 'neutral',
    advice: 'They cannot sign in until you invite them',
  },
  queued: {
    label: 'Waiting to send',
    tone: 'warning',
    advice:
      'It goes by itself. Up to 1,000 are sent a day, and a busy mail server is tried again.',
  },
  sent: {
    label: 'Invited',
    tone: 'warning',
    advice: 'A code lasts 7 days, and a new one replaces it',
  },
  not_delivered: {
    label: 'Not delivered',
    tone: 'danger',
    advice:
      'The mail server did not take the invitation. Check the address: correcting it sends a new one.',
  },
};

/** Returns `{label, tone, advice}` for a person who has access but no password, else null. */
export function getInvitationStatus({invitationStatus}) {
  return INVITATION_STATUSES[invitationStatus] ?? null;
}

/** Returns `{label, tone}` for a person who cannot sign in or is leaving, else null. */
export function getPersonStatus(person) {
  if (!person.active) {
    return {label: 'Deactivated', tone: 'neutral'};
  }
  if (person.terminationDate && person.invitationStatus !== 'not_delivered') {
    return {label: 'Leaving', tone: 'warning'};
  }
  return getInvitationStatus(person);
}
