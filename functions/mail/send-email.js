import { createTransport } from 'nodemailer';
import { smtpUrl } from '../parameters.js';
import { MAIL_SENDER } from '../shared/deployment.js';

/** Sends `message`, which holds `subject`, `text`, `html` and optionally `replyTo`. */
export async function sendEmail(address, message) {
  await createTransport(smtpUrl.value()).sendMail({
    ...message,
    from: MAIL_SENDER,
    to: { address },
  });
}
