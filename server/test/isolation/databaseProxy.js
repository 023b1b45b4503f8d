import {once} from 'node:events';
import net from 'node:net';
import {onTestFinished} from 'vitest';

/**
 * Starts a TCP proxy to `databaseUrl` for the current test. A silenced connection
 * forwards nothing, not even its end, as on a network that drops packets.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const connections = [];
  let silencingText = null;

  function forwardData(connection, source, destination) {
    source.on('error', () => {});
    source.on('close', () => connection.isSilent || destination.destroy());
    source.on('data', data => {
      if (silencingText && data.includes(silencingText)) {
        silencingText = null;
        connection.isSilent = true;
        proxy.emit('silence');
      }
      if (!connection.isSilent) {
        destination.write(data);
      }
    });
  }

  const proxy = net.createServer({noDelay: true}, client => {
    const upstream = net.connect({...target, noDelay: true});
    const connection = {sockets: [client, upstream], isSilent: false};
    connections.push(connection);
    forwardData(connection, client, upstream);
    forwardData(connection, upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    connections
      .flatMap(({sockets}) => sockets)
      .forEach(socket => socket.destroy());
  });

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    silenceOpenConnections() {
      connections.forEach(connection => (connection.isSilent = true));
    },
    /** Silences the next connection that carries `text`, and resolves then. */
    silenceBefore(text) {
      silencingText = text;
      return once(proxy, 'silence');
    },
  };
}
