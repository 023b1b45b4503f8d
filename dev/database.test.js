import {once} from 'node:events';
import net from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing} from './database.js';

/** Starts a server that answers with a PostgreSQL ErrorResponse, and returns its address. */
async function startRefusingServer(sqlState, message) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0M${message}\0\0`);
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  const server = net
    .createServer(socket =>
      socket.once('data', () =>
        socket.end(sqlState ? Buffer.concat([header, fields]) : ''),
      ),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return `postgres://lee@127.0.0.1:${server.address().port}/tallyday_dev`;
}

test.each([
  [null, '', 'No PostgreSQL server answers at 127.0.0.1:'],
  ['28P01', 'authentication failed', 'refused the password of role "lee"'],
  ['28000', 'role "lee" does not exist', 'has no role "lee"'],
  ['42501', 'permission denied to create database', 'lacks the CREATEDB right'],
])(
  'SQLSTATE %s gets one line with its cause and a DATABASE_URL',
  async (sqlState, message, expectedCause) => {
    const error = await createDatabaseIfMissing(
      await startRefusingServer(sqlState, message),
    ).catch(cause => cause);
    expect(error.message).toContain(expectedCause);
    expect(error.message).toMatch(/^.* DATABASE_URL=postgres:\/\/.*$/);
  },
);
