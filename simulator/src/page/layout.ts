import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { STYLES } from './styles.ts';

/** Answers with a whole page. In these templates `${}` is escaped, and `!${}` is markup. */
export function sendPage(
  reply: FastifyReply,
  title: string,
  subtitle: string,
  body: string,
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link rel="icon" href="/pictures/mug-5.svg" />
          <link rel="stylesheet" href="/styles.css" />
          <title>${title}</title>
        </head>
        <body>
          <header>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </header>
          !${body}
        </body>
      </html>`,
  );
}

/** Answers with the style sheet of every page. */
export function sendStyles(reply: FastifyReply): FastifyReply {
  return reply.type('text/css').send(STYLES);
}

/** Form fields that carry values along unseen. */
export function hiddenFields(values: Record<string, string | undefined>): string {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)
    .join('');
}
