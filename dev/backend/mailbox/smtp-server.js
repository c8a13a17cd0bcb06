import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

async function parseMessage(stream, { envelope }) {
  const { subject, text, html, replyTo } = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(recipient => recipient.address).join(', '),
    replyTo: replyTo?.value[0].address,
    subject,
    text,
    html,
    receivedAt: Date.now(),
  };
}

function checkRecipient({ address }, session, callback) {
  const isRefused = address.startsWith('undeliverable');
  callback(isRefused ? new Error(`address ${address} is refused`) : null);
}

/**
 * Starts an SMTP server on a free port. It relays nothing and passes each message to `onMessage`.
 * To simulate a failed send, it refuses every address that starts with "undeliverable".
 */
export async function startSmtpServer({ host, onMessage, onError }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: checkRecipient,
    onData(stream, session, callback) {
      parseMessage(stream, session)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', onError);
  const socketServer = smtpServer.listen(0, host);
  await once(socketServer, 'listening');
  return {
    url: `smtp://${host}:${socketServer.address().port}`,
    stopServer: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
