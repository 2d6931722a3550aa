import { createTransport } from 'nodemailer';

// nodemailer's defaults let a silent SMTP server hold a job worker for ten minutes.
const SMTP_TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

/** @param {{ to: object, subject: string, html: string, text: string }} mail */
export async function sendMail({ smtpUrl, mailFrom }, mail) {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  try {
    await transport.sendMail({ from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' }, ...mail });
  } finally {
    transport.close();
  }
}
