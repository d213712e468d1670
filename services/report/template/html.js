const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** For markup that the app itself made. */
export const raw = (text) => new Markup(text);

const render = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"]/g, (character) => ESCAPES[character]);
};

/** A template tag that escapes every value but its own results, joins lists and skips blanks. */
export const html = (strings, ...values) =>
  raw(values.reduce((text, value, at) => text + render(value) + strings[at + 1], strings[0]));

const typedAs =
  (tag) =>
  (text, className = '') =>
    text && raw(`<${tag} class="typed ${className}" dir="auto">${render(text)}</${tag}>`);

/** What a user typed, with its own line breaks and direction. */
export const typed = typedAs('div');
export const typedInline = typedAs('span');
