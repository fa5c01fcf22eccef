const escapeText = (text) => String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// Everything that is put into this template is escaped, unless it came out of this template itself.
export function markup(strings, ...values) {
  const toHtml = (value) => (Array.isArray(value) ? value.map(toHtml).join("") : (value.html ?? escapeText(value)));
  return { html: strings.reduce((html, string, index) => html + toHtml(values[index - 1] ?? "") + string) };
}
