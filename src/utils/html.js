const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value but other `html` results. The string is the result's `text`. */
export const html = (strings, ...values) =>
  new Markup(strings.map((part, index) => part + render(values[index])).join(''));
