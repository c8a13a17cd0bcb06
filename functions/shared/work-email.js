import { COMPANY_DOMAIN } from './deployment.js';

// The local part excludes the characters that separate or quote addresses in a mail header.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\]{1,64}@(.+)$/;

export function normalizeEmail(text) {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Whether the normalized `email` is one address at exactly the company domain. */
export function isWorkEmail(email) {
  return EMAIL_PATTERN.exec(email)?.[1] === COMPANY_DOMAIN;
}
