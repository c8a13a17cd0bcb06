import { randomUUID } from 'node:crypto';
import { hostedPageUrl } from '../parameters.js';
import { DEEP_LINK_PREFIX } from '../shared/deep-links.js';
import { html } from './html.js';
import {
  renderButton,
  renderCode,
  renderHeading,
  renderLayout,
  renderParagraph,
} from './layout.js';

/**
 * Returns an HTTPS link that leads to the deep link `linkPath`, since mail clients remove links
 * with an app's own scheme. The path is in the fragment, which keeps a code out of request logs.
 */
export function createHostedPageLink(linkPath) {
  return `${hostedPageUrl.value()}#${linkPath}`;
}

function renderContent(scriptNonce) {
  const button = renderButton('Open Storypole', DEEP_LINK_PREFIX);
  return html`<section id="sign-in" hidden>
      ${renderHeading('Finish signing in')} ${renderCode('')} ${button}
      ${renderParagraph('Reading this on another device? Type the code on the one that asked for it.')}
    </section>
    <section id="check-set" hidden>
      ${renderHeading('Open the check set')} ${button}
      ${renderParagraph("No Storypole on this device? You'll find the set under Check Sets on your tablet.")}
    </section>
    <section id="invalid" hidden>
      ${renderHeading('This link is incomplete')}
      ${renderParagraph('Go back to the email and tap its button again.')}
    </section>
    <script nonce="${scriptNonce}">
      const linkPath = location.hash.slice(1);
      const [, kind = 'invalid', value] =
        /^(sign-in)[?]code=([0-9]+)$/.exec(linkPath) ??
        /^(check-set)[?]id=([A-Za-z0-9_-]+)$/.exec(linkPath) ??
        [];
      const section = document.getElementById(kind);
      section.hidden = false;
      section.querySelector('#code')?.append(value);
      const link = section.querySelector('a');
      link?.setAttribute('href', link.getAttribute('href') + linkPath);
    </script>`;
}

export function serveHostedPage(request, response) {
  const scriptNonce = randomUUID();
  response
    .set(
      'Content-Security-Policy',
      `default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-${scriptNonce}'; frame-ancestors 'none'`,
    )
    .send(
      renderLayout({ title: 'Storypole', content: renderContent(scriptNonce) }),
    );
}
