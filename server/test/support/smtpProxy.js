import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {startSmtpCatcher} from '../../../dev/smtpCatcher.js';

/**
 * Starts an SMTP catcher behind a TCP proxy. `setMode` makes the proxy `forward`,
 * `reset` or `hold` each new connection, and applies to those already held.
 */
export async function startSmtpProxy(onMessage) {
  const catcher = await startSmtpCatcher({onMessage});
  const {hostname, port} = new URL(catcher.url);
  const heldSockets = [];
  const handlers = {
    forward: socket =>
      pipeline(socket, net.connect(port, hostname), socket, () => {}),
    reset: socket => socket.destroy(),
    hold: socket => heldSockets.push(socket.on('error', () => {})),
  };
  let handleSocket = handlers.forward;
  const proxy = net.createServer(socket => handleSocket(socket));
  await once(proxy.listen(0, hostname), 'listening');

  function setMode(mode) {
    handleSocket = handlers[mode];
    heldSockets.splice(0).forEach(socket => handleSocket(socket));
  }

  return {
    url: `smtp://${hostname}:${proxy.address().port}`,
    setMode,
    waitForConnection: () => once(proxy, 'connection'),
    async close() {
      setMode('reset');
      proxy.close();
      await catcher.close();
    },
  };
}
