import { getSignInLinkPath } from '../shared/deep-links.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../shared/limits.js';
import { createHostedPageLink } from './hosted-page.js';
import {
  renderButton,
  renderCode,
  renderHeading,
  renderLayout,
  renderParagraph,
} from './layout.js';

const INSTRUCTIONS = `Type this code in Storypole within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once, and only on the device that asked for it.`;
const DISCLAIMER =
  "If you didn't ask for a code, ignore this email. Never give the code to anyone.";

export function renderSignInEmail(code) {
  const subject = `${code} is your Storypole sign-in code`;
  const link = createHostedPageLink(getSignInLinkPath(code));
  const paragraphs = [
    `Your sign-in code: ${code}`,
    INSTRUCTIONS,
    `Or open this link on that device:\n${link}`,
    DISCLAIMER,
  ];
  const content = [
    renderHeading('Your sign-in code'),
    renderParagraph(INSTRUCTIONS),
    renderCode(code),
    renderButton('Sign in on this device', link),
    renderParagraph(DISCLAIMER),
  ];
  return {
    subject,
    text: paragraphs.join('\n\n'),
    html: renderLayout({ title: subject, content }),
  };
}
