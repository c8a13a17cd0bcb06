import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof HtmlFragment ? value.source : escapeHtml(value);
}

/** A template tag that escapes every value except nested `html` fragments. The result's `source` is the HTML text. */
export function html(strings, ...values) {
  return new HtmlFragment(
    String.raw({ raw: strings }, ...values.map(renderValue)),
  );
}
