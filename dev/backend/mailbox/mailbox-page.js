import { format } from 'date-fns/format';
import { html } from '../../../functions/mail/html.js';
import { COLORS, FONT_FAMILY } from '../../../functions/mail/layout.js';
import { SEED_ACCOUNTS } from '../seed-accounts.js';

const STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    display: grid;
    grid-template: auto minmax(0, 1fr) / 360px minmax(0, 1fr);
    height: 100vh;
    margin: 0;
    background: ${COLORS.background};
    color: ${COLORS.text};
    font: 15px/1.4 ${FONT_FAMILY};
  }
  form {
    margin-left: auto;
  }
  button {
    min-height: 44px;
    padding: 0 16px;
    border: 1px solid;
    border-radius: 10px;
    background: none;
    color: inherit;
    font: 600 15px ${FONT_FAMILY};
    cursor: pointer;
  }
  header {
    display: flex;
    align-items: center;
    grid-column: 1 / -1;
    padding: 8px 20px;
    background: ${COLORS.header};
    color: ${COLORS.surface};
    font-size: 20px;
    font-weight: 600;
  }
  header span {
    margin-left: 8px;
    color: ${COLORS.brand};
    font-size: 15px;
  }
  nav {
    overflow-y: auto;
    border-right: 1px solid ${COLORS.border};
    background: ${COLORS.surface};
  }
  nav a {
    display: block;
    padding: 12px 20px;
    border-bottom: 1px solid ${COLORS.border};
    color: inherit;
    text-decoration: none;
    overflow-wrap: anywhere;
  }
  nav a:hover,
  nav a[aria-current='true'] {
    background: ${COLORS.accentSoft};
  }
  small {
    display: flex;
    justify-content: space-between;
    gap: 12px;
    color: ${COLORS.textMuted};
    font-size: 13px;
  }
  time {
    white-space: nowrap;
  }
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
  main {
    grid-column: 1 / -1;
    place-self: center;
    max-width: 460px;
    padding: 20px;
  }
  main p {
    color: ${COLORS.textMuted};
  }
  main ul {
    padding: 0;
    border: 1px solid ${COLORS.border};
    border-radius: 12px;
    background: ${COLORS.surface};
    list-style: none;
  }
  main li {
    padding: 12px 16px;
  }
  main li + li {
    border-top: 1px solid ${COLORS.border};
  }
  main strong {
    user-select: all;
  }
  @media (max-width: 760px) {
    body {
      grid-template: auto 30vh minmax(0, 1fr) / minmax(0, 1fr);
    }
  }
</style>`;

const RELOAD_SCRIPT = html`<script>
  setInterval(async () => {
    const response = await fetch('/api/count');
    if ((await response.text()) !== document.body.dataset.messageCount) {
      location.assign('/');
    }
  }, 1000);
</script>`;

function renderEmptyState() {
  const rows = SEED_ACCOUNTS.map(
    ({ email, displayName = 'Asked for a name at first sign-in' }) =>
      html`<li><strong>${email}</strong><small>${displayName}</small></li>`,
  );
  return html`<main>
    <h1>No mail yet</h1>
    <p>
      Sign in to the app with one of these addresses. The code shows up here.
    </p>
    <ul>
      ${rows}
    </ul>
  </main>`;
}

function renderMessages(messages, selectedIndex) {
  const links = messages.map(
    ({ to, subject, receivedAt }, index) =>
      html`<a
        href="/?message=${index}"
        aria-current="${index === selectedIndex}"
      >
        <strong>${subject}</strong>
        <small>${to}<time>${format(receivedAt, 'p')}</time></small>
      </a>`,
  );
  const messageSource = `${messages[selectedIndex]?.html ?? ''}<base target="_blank">`;
  return html`<nav aria-label="Messages">${links.reverse()}</nav>
    <iframe
      title="Message"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${messageSource}"
    ></iframe>`;
}

export function renderMailboxPage(messages, selectedIndex) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Storypole dev mailbox</title>
      ${STYLE}
      <body data-message-count="${messages.length}">
        <header>
          Storypole <span>Dev mailbox</span>
          <form method="post" action="/reset-limits">
            <button>Reset sign-in limits</button>
          </form>
        </header>
        ${messages.length > 0 ? renderMessages(messages, selectedIndex) : renderEmptyState()}
        ${RELOAD_SCRIPT}
      </body>
    </html>`.source;
}
