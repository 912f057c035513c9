/** The small pages that a mail links to. The link is the only key, so it names one record and is signed. */
import escape from 'escape-html';
import type { Locale } from '../../contract/rules';
import type { App } from '../context';
import { sameSecret, type Keys } from '../keys';

export interface PageContent {
  locale: Locale;
  title: string;
  lines: string[];
  /** Each label, by the `choice` that its button posts. */
  buttons?: Record<string, string>;
  /** The page is complete without its buttons, so none stands out. */
  isOptional?: boolean;
}

const NOT_FOUND: PageContent = {
  locale: 'en',
  title: 'This link does not work',
  lines: ['It may be incomplete, or what it was for is gone.'],
};

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

const STYLE = `
  :root { color-scheme: light dark }
  body { font: 1rem/1.45 system-ui, sans-serif; max-width: 28rem; margin: auto; padding: 2rem 1rem; overflow-wrap: anywhere }
  h1 { font-size: 1.6rem; line-height: 1.2 }
  button { font: inherit; font-weight: 600; width: 100%; min-height: 3.25rem; margin-top: .75rem; border: 0; border-radius: 14px; background: #0059d6; color: #fff; cursor: pointer }
  button + button, .optional button { background: #e4eefd; color: #0059d6 }`;

function render({ locale, title, lines, buttons = {}, isOptional }: PageContent): string {
  const choices = Object.entries(buttons).map(
    ([choice, label]) => `<button name="choice" value="${choice}">${escape(label)}</button>`,
  );
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(title)}</title>
<style>${STYLE}</style>
<main>
  <h1>${escape(title)}</h1>
  ${lines.map(line => `<p>${escape(line)}</p>`).join('')}
  ${choices.length > 0 ? `<form method="post"${isOptional ? ' class="optional"' : ''}>${choices.join('')}</form>` : ''}
</main>
</html>`;
}

export const signedId = (keys: Keys, path: string, id: string) =>
  `${id}.${keys.signLink(`${path} ${id}`)}`;

/** Serves `path/{signedId}`. `form` is what was posted, and undefined for a look. */
export function addPage(
  app: App,
  keys: Keys,
  path: string,
  show: (id: string, form: URLSearchParams | undefined) => Promise<PageContent | undefined>,
): void {
  void app.register((scope: App, _, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, parsed) => {
      parsed(null, text);
    });
    scope.route<{ Params: { link: string }; Body: string | undefined }>({
      method: ['GET', 'POST'],
      url: `${path}/:link`,
      config: { access: 'open' },
      schema: { hide: true },
      async handler({ method, params: { link }, body }, reply) {
        const [id = ''] = link.split('.');
        const form = method === 'POST' ? new URLSearchParams(body) : undefined;
        const page = sameSecret(link, signedId(keys, path, id)) ? await show(id, form) : undefined;
        return reply
          .code(page ? 200 : 404)
          .type('text/html; charset=utf-8')
          .header('content-security-policy', POLICY)
          .header('referrer-policy', 'no-referrer')
          .send(render(page ?? NOT_FOUND));
      },
    });
    done();
  });
}
