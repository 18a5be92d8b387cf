import { html } from 'ghtml';
import { picturePath } from '../pictures.ts';
import type { Account, Comment, Message, Post } from '../world/state.ts';

/** Whose eyes the page looks through. */
export interface Scene {
  account: Account;
  from: string;
  post: Post | undefined;
}

const SHOWN = 8;

function bubble({ isFromAccount, text, attachment }: Message): string {
  return html`<p class="bubble ${isFromAccount ? '' : 'mine'}">
    <span class="words">${text ?? `[${attachment ?? 'unsupported'}]`}</span>
  </p>`;
}

function remark(comment: Comment): string {
  const notes = [
    comment.author.username,
    ...(comment.isHidden ? ['hidden'] : []),
    ...(comment.hasPrivateReply ? ['answered by DM'] : []),
  ];
  const own = html`<p class="${comment.parent ? 'reply' : ''}">
    <small>${notes.join(' · ')}</small><span class="words">${comment.text}</span>
  </p>`;
  return own + latest(comment.replies).map(remark).join('');
}

function latest<T extends Comment | Message>(items: T[]): T[] {
  return items.slice(-SHOWN).filter((item) => !item.isDeleted);
}

function commentsCard(post: Post): string {
  const comments = latest(post.comments).reverse().map(remark).join('');
  return html`<section class="card">
    <div class="row">
      <img class="avatar" alt="" src="${picturePath(post.picture)}" />
      <div>
        <h2>${post.productType === 'LIVE' ? 'Live comments' : 'Comments'}</h2>
        <small>${post.caption}</small>
      </div>
    </div>
    !${comments || '<small>No comments yet. Write one, and replies appear here.</small>'}
  </section>`;
}

/** What the follower sees: their DMs with the account, and the comments on the chosen post. */
export function feed({ account, from, post }: Scene): string {
  const messages = latest(account.people.get(from)?.messages ?? [])
    .map(bubble)
    .join('');
  const warning = html`<p class="card middling">
    ${account.username} is not connected to the app, so nothing will answer. Connect it there first.
  </p>`;
  return html`!${account.subscribedFields.length > 0 ? '' : warning}
    <section class="card">
      <h2>DMs between ${from} and ${account.username}</h2>
      !${messages || '<small>No messages yet. Send a DM, and replies appear here.</small>'}
    </section>
    !${post && commentsCard(post)}`;
}
