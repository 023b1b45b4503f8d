/** Relaunches the app and signs in as needed, until `person` is using it. */
export async function getSignedInApp(phone, person) {
  while (phone.app.isKilled() || phone.app.employeeId !== person.id) {
    const {app} = phone;
    if (app.isKilled()) {
      await phone.launchApp();
    } else {
      const step = app.employeeId
        ? app.httpClient.endSession()
        : app.signIn(person);
      await Promise.race([Promise.allSettled([step]), app.killed]);
    }
  }
  return phone.app;
}

/** What `person` does on `phone`. An action is repeated only after a reported failure, or a crash that left no trace of it. */
export function createPhoneActions(phone, person) {
  const findEntry = entryId =>
    phone.getStoredEntries(person.id).find(({id}) => id === entryId);

  async function runUntilStored(runAction, isStored) {
    const app = await getSignedInApp(phone, person);
    const result = await Promise.race([
      runAction(app.outbox).catch(() => ({status: 'failed'})),
      app.killed,
    ]);
    if (
      result?.status === 'failed' ||
      (result?.status === 'killed' && !isStored())
    ) {
      await runUntilStored(runAction, isStored);
    }
  }

  const actions = {
    isOnline: true,
    findEntry,
    enqueueEntry: entry =>
      runUntilStored(
        outbox => {
          outbox.setIsOnline(actions.isOnline);
          return outbox.submitEntry(entry);
        },
        () => {
          const stored = findEntry(entry.id);
          return (
            stored &&
            (entry.kind === 'punch' ||
              JSON.stringify(stored.body) === JSON.stringify(entry.body))
          );
        },
      ),
    discardEntry: entryId =>
      runUntilStored(
        outbox => outbox.discardEntry(entryId),
        () => findEntry(entryId)?.status !== 'refused',
      ),
  };
  return actions;
}
