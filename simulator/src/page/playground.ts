import { html } from 'ghtml';
import { picturePath } from '../pictures.ts';
import { isOnProfile } from '../world/content.ts';
import type { FaultType } from '../world/faults.ts';
import type { Post } from '../world/state.ts';
import type { Samples, World } from '../world/world.ts';
import { feed, type Scene } from './feed.ts';

const POSTS_SHOWN = 12;

const SAMPLE_TITLES: Record<keyof Samples, string> = {
  high: 'High confidence',
  middling: 'Middling confidence',
  low: 'Low confidence',
};

/** The faults that the page can switch, each with its name and what it does. */
export const SWITCHES = {
  hang: ['Sends hang', 'No answer until this is switched off'],
  server_error: ['Sends fail', 'HTTP 500, and nothing is delivered'],
  cut: ['Connection cut', 'The reply is delivered, but the app is not told'],
  throttle: ['Rate limit', 'Calls are refused, and told to wait a minute'],
  policy_block: ['Policy block', 'Sends are refused as spam'],
  dead_token: ['Expired token', 'The account has to be reconnected'],
  early_echo: ['Early echo', 'The echo arrives before the send is answered'],
  drop_webhook: ['Lost webhooks', 'The app is not told of new messages'],
  duplicate_webhook: ['Duplicate webhooks', 'Each one is delivered twice'],
} as const satisfies Partial<Record<FaultType, readonly [string, string]>>;

function accountLinks(world: World, scene: Scene): string[] {
  return [...world.state.accounts.values()]
    .filter((account) => account.isProfessional)
    .map(
      (account) =>
        html`<a
          class="chip"
          aria-current="${account === scene.account}"
          href="/?account=${account.id}&from=${scene.from}"
          >${account.username}</a
        >`,
    );
}

function postChoices({ account, post: chosen }: Scene): string {
  const choice = (post: Post): string =>
    html`<label class="post">
      <input type="radio" name="post" value="${post.id}" !${post === chosen ? 'checked' : ''} />
      <img alt="${post.caption || 'Post'}" src="${picturePath(post.picture)}" />
    </label>`;
  if (account.live) return html`<p class="low">● On air: comments go to the live.</p>`;
  const posts = account.posts.filter(isOnProfile).slice(-POSTS_SHOWN).reverse();
  return html`<fieldset>
    <legend>Post</legend>
    <div class="posts">!${posts.map(choice)}</div>
  </fieldset>`;
}

function samplesCard(samples: Samples): string {
  const groups = Object.entries(SAMPLE_TITLES).map(
    ([level, title]) =>
      html`<h3 class="${level}">${title}</h3>
        <div class="chips">
          !${samples[level as keyof Samples].map(
            (text) =>
              html`<button class="chip" form="play" name="sample" value="${text}">${text}</button>`,
          )}
        </div>`,
  );
  return html`<section class="card">
    <h2>Sample messages</h2>
    <small>Choose one to fill in the message.</small>!${groups}
  </section>`;
}

function faultsCard(world: World, { account }: Scene): string {
  const active = new Set<string>(world.faults.active([account.id]).map(({ type }) => type));
  const switches = Object.entries(SWITCHES).map(
    ([type, [name, effect]]) =>
      html`<button
        id="${type}"
        class="switch"
        role="switch"
        aria-checked="${active.has(type)}"
        form="play"
        name="${active.has(type) ? 'faultOff' : 'faultOn'}"
        value="${type}"
      >
        <span class="grow">${name}<small>${effect}</small></span>
      </button>`,
  );
  return html`<section class="card">
    <h2>Make Instagram misbehave</h2>
    !${switches}
  </section>`;
}

/** The page on which one plays a follower. `text` is what is in the message box. */
export function playground(world: World, scene: Scene, text: string, problem?: string): string {
  const { account, from } = scene;
  const { samples } = world.options;
  return html`<main>
      <form id="play" class="card" method="post" action="/">
        <nav class="chips" aria-label="Account">!${accountLinks(world, scene)}</nav>
        <input type="hidden" name="account" value="${account.id}" />
        <button hidden name="action" value="look"></button>
        <label
          >Follower<input type="text" name="from" value="${from}" autocapitalize="none"
        /></label>
        !${postChoices(scene)}
        <label>Message<textarea name="text" rows="2">${text}</textarea></label>
        !${problem && html`<p role="alert">${problem}</p>`}
        <div class="row">
          <button class="filled" name="action" value="comment">Comment</button>
          <button class="filled" name="action" value="dm">Send DM</button>
        </div>
        <h3>As the owner, inside Instagram</h3>
        <div class="row">
          <button name="action" value="ownerDm">Answer by DM</button>
          <button name="action" value="ownerReply">Answer comment</button>
          <button name="action" value="${account.live ? 'endLive' : 'goLive'}">
            ${account.live ? 'End live' : 'Go live'}
          </button>
        </div>
      </form>
      <div id="feed" class="stack" aria-live="polite">!${feed(scene)}</div>
      !${samples && samplesCard(samples)} !${faultsCard(world, scene)}
    </main>
    <script src="/live-feed.js"></script>`;
}
