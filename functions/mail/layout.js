import { html } from './html.js';

// Mail clients drop style sheets, so the layout uses tables and inline styles.

export const COLORS = {
  header: '#14305A',
  brand: '#F4B63F',
  accent: '#0B66CC',
  accentSoft: '#E3EEFB',
  background: '#F3F5F8',
  surface: '#FFFFFF',
  border: '#D9DFE7',
  text: '#14202E',
  textMuted: '#566476',
};

export const FONT_FAMILY =
  '-apple-system, system-ui, Segoe UI, Roboto, Arial, sans-serif';

export function renderParagraph(content) {
  return html`<p style="margin: 12px 0 0; color: ${COLORS.textMuted}">
    ${content}
  </p>`;
}

export function renderCode(code) {
  return html`<p
    id="code"
    style="margin: 20px 0 0; padding: 16px 0; border-radius: 10px; background: ${COLORS.accentSoft}; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center"
  >
    ${code}
  </p>`;
}

export function renderButton(label, url) {
  return html`<p style="margin: 24px 0 20px">
    <a
      href="${url}"
      style="display: block; padding: 14px 24px; border-radius: 10px; background: ${COLORS.accent}; color: ${COLORS.surface}; font-weight: 600; text-align: center; text-decoration: none"
      >${label}</a
    >
  </p>`;
}

export function renderHeading(text) {
  return html`<h1 style="margin: 0; font-size: 24px; line-height: 1.25">
    ${text}
  </h1>`;
}

/** Returns the HTML text of a branded card around the `content` fragment. */
export function renderLayout({ title, content }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body
        style="margin: 0; padding: 24px 12px; background: ${COLORS.background}"
      >
        <table
          role="presentation"
          align="center"
          cellpadding="0"
          cellspacing="0"
          style="width: 100%; max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: ${COLORS.text}; font: 15px/1.5 ${FONT_FAMILY}"
        >
          <tr>
            <td
              style="padding: 18px 28px; border-radius: 12px 12px 0 0; border-bottom: 4px solid ${COLORS.brand}; background: ${COLORS.header}; color: ${COLORS.surface}; font-size: 20px; font-weight: 600"
            >
              Storypole
            </td>
          </tr>
          <tr>
            <td
              style="padding: 28px; border: 1px solid ${COLORS.border}; border-top: 0; border-radius: 0 0 12px 12px; background: ${COLORS.surface}"
            >
              ${content}
            </td>
          </tr>
        </table>
      </body>
    </html>`.source;
}
