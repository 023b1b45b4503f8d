/**
 * Runs the listeners of the change `name`, in order and inside `transaction`.
 * A module thereby affects those that import it without importing them back.
 * composition/changeListeners.js lists the names, their `change` and their listeners.
 */
export async function publishChange(transaction, context, name, change) {
  for (const listener of context.changeListeners[name]) {
    await listener(transaction, context, change);
  }
}
