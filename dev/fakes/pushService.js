/** A PushService that emits each `{delayMs, message}` of `script` after `register`. */
export function createFakePushService(script = []) {
  const handlers = new Set();
  const emitMessage = message => handlers.forEach(handler => handler(message));
  return {
    emitMessage,
    register(token) {
      for (const {delayMs, message} of script) {
        setTimeout(() => emitMessage({...message, token}), delayMs);
      }
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
