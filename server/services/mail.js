import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export const sendMailJob = {
  name: 'send-mail',
  run: ({ mail }, message) => mail.send(message),
};

// Job data is JSON, so a Buffer is stored as base64.
const encodeAttachment = ({ content, encoding, ...attachment }) => ({
  ...attachment,
  content: Buffer.from(content, encoding).toString('base64'),
  encoding: 'base64',
});

const encodeMessage = ({ to, subject, text, attachments = [] }) => ({
  to,
  subject,
  text,
  attachments: attachments.map(encodeAttachment),
});

const isRecipientRejected = error =>
  error.command === 'RCPT TO' && error.responseCode >= 550;

export const createMail = ({ config, jobs, logger }) => {
  const transport = nodemailer.createTransport(
    {
      url: config.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.mailFrom, disableFileAccess: true, disableUrlAccess: true },
  );

  /**
   * For use inside a job: rejects when a retry could succeed, and otherwise
   * resolves with whether the SMTP server accepted the recipient.
   */
  const send = async message => {
    try {
      await transport.sendMail(message);
      return true;
    } catch (error) {
      if (!isRecipientRejected(error)) {
        throw error;
      }
      logger.warn({ smtpCode: error.responseCode }, 'mail recipient rejected');
      return false;
    }
  };

  const enqueue = (transaction, ...messages) =>
    jobs.enqueue(transaction, sendMailJob.name, ...messages.map(encodeMessage));

  return { enqueue, send };
};
