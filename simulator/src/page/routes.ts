import type { FastifyInstance, FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { z } from 'zod';
import { checked } from '../control/command.ts';
import { bindControls, type Controls } from '../control/controls.ts';
import { accountOf, isOnProfile } from '../world/content.ts';
import { ControlError, type World } from '../world/world.ts';
import { serveDialog } from './dialog.ts';
import { feed, type Scene } from './feed.ts';
import { sendPage, sendStyles } from './layout.ts';
import { LIVE_FEED_SCRIPT } from './live-feed.ts';
import { playground, SWITCHES } from './playground.ts';

const TITLE = 'Instagram simulator';

const faultType = z.enum(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).optional();
const formSchema = z.object({
  account: z.string().default('clay.studio'),
  from: z.string().trim().default('alex.example'),
  post: z.string().optional(),
  text: z.string().default(''),
  action: z
    .enum(['look', 'comment', 'dm', 'ownerDm', 'ownerReply', 'goLive', 'endLive'])
    .default('look'),
  sample: z.string().optional(),
  faultOn: faultType,
  faultOff: faultType,
});
type Form = z.output<typeof formSchema>;

function sceneOf(world: World, form: Form): Scene {
  const account = accountOf(world, form.account);
  const posts = account.posts.filter(isOnProfile);
  const post = account.live ?? posts.find(({ id }) => id === form.post) ?? posts.at(-1);
  return { account, from: form.from, post };
}

function switchFault(controls: Controls, { account, faultOn: type, faultOff }: Form): void {
  if (faultOff) controls.clearFaults({ account, type: faultOff });
  if (!type) return;
  const isOnSends = type === 'hang' || type === 'server_error' || type === 'cut';
  const when = type === 'cut' ? 'after' : 'before';
  controls.addFault({ account, type, when, call: isOnSends ? 'send' : undefined, minutes: 1 });
}

/** Does what the pressed button asks, and returns what stays in the message box. */
function act(controls: Controls, { from, post }: Scene, form: Form): string {
  const { account, action } = form;
  switchFault(controls, form);
  if (action === 'goLive' || action === 'endLive') controls[action]({ account });
  if (action === 'goLive' || action === 'endLive' || action === 'look')
    return form.sample ?? form.text;

  const text = form.text.replaceAll('\r\n', '\n').trim();
  if (!text) throw new ControlError('Write a message first.');
  if (action === 'comment') controls.comment({ account, from, text, postId: post?.id });
  if (action === 'dm') controls.dm({ account, from, text });
  if (action === 'ownerDm') controls.ownerDm({ account, to: from, text });
  if (action === 'ownerReply') {
    const comment = post?.comments.findLast(({ author }) => author.username === from);
    if (!comment) throw new ControlError(`${from} has not commented on this post.`);
    controls.ownerReply({ commentId: comment.id, text });
  }
  return '';
}

/** Serves the pages that people see: the follower's playground and the login dialog. */
export function servePages(scope: FastifyInstance, world: World): void {
  const controls = bindControls(world);
  const show = (reply: FastifyReply, form: Form, problem?: string): FastifyReply => {
    const body = playground(world, sceneOf(world, form), form.text, problem);
    return sendPage(reply, TITLE, 'Play a follower, and watch the replies arrive.', body);
  };

  scope.setErrorHandler((error: Error & { statusCode?: number }, _request, reply) => {
    const body = html`<main class="narrow">
      <p class="card" role="alert">${error.message}</p>
    </main>`;
    return sendPage(reply.code(error.statusCode ?? 500), TITLE, 'That did not work.', body);
  });
  scope.get('/styles.css', (_request, reply) => sendStyles(reply));
  scope.get('/live-feed.js', (_request, reply) =>
    reply.type('text/javascript').send(LIVE_FEED_SCRIPT),
  );
  scope.get('/', (request, reply) => show(reply, checked(formSchema, request.query)));
  scope.get('/feed', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(feed(sceneOf(world, checked(formSchema, request.query)))),
  );
  scope.post('/', (request, reply) => {
    const form = checked(formSchema, request.body);
    const scene = sceneOf(world, form);
    try {
      const text = act(controls, scene, form);
      const query = new URLSearchParams({
        account: form.account,
        from: form.from,
        post: scene.post?.id ?? '',
        text,
      });
      return reply.redirect(`/?${query.toString()}#${form.faultOn ?? form.faultOff ?? ''}`, 303);
    } catch (error: unknown) {
      if (!(error instanceof ControlError)) throw error;
      return show(reply.code(error.statusCode), form, error.message);
    }
  });
  serveDialog(scope, world);
}
