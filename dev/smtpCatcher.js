import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * Starts an SMTP server on loopback that delivers nothing and calls
 * `onMessage({to, subject, text, html})`. Port 0 picks a free port.
 */
export async function startSmtpCatcher({onMessage, port = 0}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({subject, text, html}) => {
        onMessage({
          to: session.envelope.rcptTo[0].address,
          subject,
          text,
          html,
        });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtpServer.on('error', error =>
    console.warn(`SMTP catcher: ${error.message}`),
  );
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
