const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to embed. Only `markup` and trusted constants create it. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | false | null | Content[];

function renderContent(content: Content): string {
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
  if (content instanceof Markup) return content.source;
  return content ? content.map(renderContent).join('') : '';
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = literals[0] ?? '';
  contents.forEach((content, index) => (source += renderContent(content) + literals[index + 1]));
  return new Markup(source);
}
