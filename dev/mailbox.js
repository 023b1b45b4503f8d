import {EventEmitter, once} from 'node:events';

const DELIVERY_TIMEOUT_MS = 60_000;

export function extractCode(message) {
  return message.text.match(/^Code: (\S+)$/m)[1];
}

/** Collects caught e-mails until a caller takes them. */
export function createMailbox() {
  const messages = [];
  const events = new EventEmitter().setMaxListeners(0);

  /** Waits for, removes and returns the oldest message to `address`. */
  async function takeMessage(address) {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    const findIndex = () => messages.findIndex(({to}) => to === address);
    while (findIndex() < 0) {
      await once(events, 'message', {signal});
    }
    return messages.splice(findIndex(), 1)[0];
  }

  return {
    messages,
    takeMessage,
    takeCode: async address => extractCode(await takeMessage(address)),
    addMessage(message) {
      messages.push(message);
      events.emit('message');
    },
  };
}
