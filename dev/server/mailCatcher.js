import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const DEFAULT_TIMEOUT_MS = 10_000;

const matchesFilter = (message, { to, subject = '' }) =>
  (to === undefined || message.recipients.includes(to)) &&
  (subject instanceof RegExp
    ? subject.test(message.subject)
    : message.subject.includes(subject));

const parseMessage = async (stream, session) => {
  const parsed = await simpleParser(stream);
  const recipients = session.envelope.rcptTo.map(({ address }) => address);
  return {
    id: parsed.messageId,
    to: recipients[0],
    recipients,
    from: parsed.from?.text,
    subject: parsed.subject ?? '',
    text: parsed.text ?? '',
    attachments: parsed.attachments,
    receivedAt: new Date().toISOString(),
  };
};

/** An SMTP server on loopback that keeps every message in memory. */
export const startMailCatcher = async ({ port = 0 } = {}) => {
  const messages = [];
  const consumedMessages = new WeakSet();
  const events = new EventEmitter().setMaxListeners(0);

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      parseMessage(stream, session).then(message => {
        messages.push(message);
        events.emit('message');
        callback();
      }, callback),
  });
  const listener = server.listen(port, '127.0.0.1');
  server.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  await once(listener, 'listening');

  /**
   * Resolves with the oldest match that no earlier call returned. `subject`
   * is a substring or a RegExp.
   */
  const waitForMessage = async ({
    timeoutMs = DEFAULT_TIMEOUT_MS,
    ...filter
  } = {}) => {
    const signal = AbortSignal.timeout(timeoutMs);
    const findMatch = () =>
      messages.find(
        message =>
          !consumedMessages.has(message) && matchesFilter(message, filter),
      );
    while (!findMatch()) {
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(
          `no mail with to=${filter.to} subject=${filter.subject} within ${timeoutMs} ms`,
        );
      });
    }
    const message = findMatch();
    consumedMessages.add(message);
    return message;
  };

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    port: listener.address().port,
    messages,
    waitForMessage,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
};
