import { getCheckSetLinkPath } from '../shared/deep-links.js';
import { createHostedPageLink } from './hosted-page.js';
import { html } from './html.js';
import {
  COLORS,
  renderButton,
  renderHeading,
  renderLayout,
  renderParagraph,
} from './layout.js';

const FOOTER = 'You can turn these emails off in Storypole, under Settings.';

function renderNote(note) {
  const lines = note.split('\n').map(line => html`${line}<br />`);
  return html`<p
    style="margin: 20px 0 0; padding: 12px 16px; border-left: 4px solid ${COLORS.brand}; background: ${COLORS.background}"
  >
    ${lines}
  </p>`;
}

function renderWorkOrders(workOrders) {
  const rows = workOrders.map(
    ({ number, title }) =>
      html`<p
        style="margin: 0; padding: 10px 0; border-bottom: 1px solid ${COLORS.border}"
      >
        <strong style="margin-right: 8px">${number}</strong> ${title}
      </p>`,
  );
  return html`<h2
      style="margin: 24px 0 0; color: ${COLORS.textMuted}; font-size: 13px"
    >
      Work orders
    </h2>
    ${rows}`;
}

function formatWorkOrders(workOrders) {
  const lines = workOrders.map(({ number, title }) => `- ${number} ${title}`);
  return ['Work orders:', ...lines].join('\n');
}

/** `summary` says who did what, such as "Project Lead sent you a check set". */
export function renderRouteEmail({ summary, checkSet, note, workOrders }) {
  const { id, title, sheetCount } = checkSet;
  const subject = `${summary}: ${title}`;
  const introduction = `${summary} (${sheetCount} ${sheetCount === 1 ? 'sheet' : 'sheets'}).`;
  const link = createHostedPageLink(getCheckSetLinkPath(id));
  const hasWorkOrders = workOrders.length > 0;
  const paragraphs = [
    title,
    introduction,
    note,
    hasWorkOrders && formatWorkOrders(workOrders),
    `Open in Storypole:\n${link}`,
    FOOTER,
  ];
  const blocks = [
    renderHeading(title),
    renderParagraph(introduction),
    note && renderNote(note),
    hasWorkOrders && renderWorkOrders(workOrders),
    renderButton('Open in Storypole', link),
    renderParagraph(FOOTER),
  ];
  return {
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderLayout({ title: subject, content: blocks.filter(Boolean) }),
  };
}
