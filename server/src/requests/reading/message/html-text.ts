import { compile } from 'html-to-text';

const MAX_CHARACTERS = 500_000;
/** The HTML parser slows down with the depth of nesting, which the number of tags bounds. */
const MAX_TAGS = 8_000;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addLiteral('\t');
    },
  },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'title', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'cell' })),
    ...['table', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
    })),
    ...['tr', 'li', 'dt', 'dd'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

/** Plain text in which a table's row is a line and its cells are separated by tabs. */
export function textOfHtml(html: string): string {
  return convert(html.slice(0, MAX_CHARACTERS).split('<', MAX_TAGS).join('<'));
}
