import escapeHtml from 'escape-html';

export class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

type Content = Html | string | number | false | null | undefined | Content[];

function toMarkup(content: Content): string {
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  if (content instanceof Html) return content.toString();
  return content || content === 0 ? escapeHtml(String(content)) : '';
}

/** Markup in which every value is escaped, unless it came from this tag itself. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(literals.map((literal, index) => literal + toMarkup(values[index])).join(''));
}
