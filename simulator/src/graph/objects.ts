import { isOnProfile, removeComment } from '../world/content.ts';
import type { CallKind } from '../world/faults.ts';
import type { Account, Comment, Message, Person, Post } from '../world/state.ts';
import { param, type Call, type Operation } from './call.ts';
import { ERRORS, GraphError, invalid } from './errors.ts';
import { select, type View } from './fields.ts';
import { page } from './paging.ts';
import * as views from './views.ts';

/** What can be done with one kind of object, by method and edge. */
type Edges<T> = Record<string, [CallKind, (call: Call, object: T) => object]>;

const SUCCESS = { success: true };
const WEBHOOK_FIELDS = new Set([
  'comments',
  'live_comments',
  'mentions',
  'messages',
  'message_reactions',
  'messaging_postbacks',
  'messaging_referral',
  'messaging_seen',
  'story_insights',
]);

const read = (call: Call, view: View): object => select(view, param(call, 'fields') ?? 'id');

function subscribe(call: Call, account: Account): object {
  const fields = [call.params.subscribed_fields].flat().join(',').split(',');
  const unknown = fields.find((field) => !WEBHOOK_FIELDS.has(field));
  if (unknown !== undefined) throw invalid(`"${unknown}" is not one of the subscribed_fields.`);
  account.subscribedFields = fields;
  return SUCCESS;
}

function unsubscribe(_call: Call, account: Account): object {
  account.subscribedFields = [];
  return SUCCESS;
}

function readSubscription(call: Call, { subscribedFields }: Account): object {
  const app = { id: call.world.options.appId, subscribed_fields: subscribedFields };
  return { data: subscribedFields.length > 0 ? [app] : [] };
}

function listPosts(call: Call, items: Post[], isListed?: (post: Post) => boolean): object {
  const view = (post: Post): View => views.postView(call, post);
  return page(call, {
    path: `${call.node}/${call.edge}`,
    items,
    isListed,
    view,
    defaultFields: 'id',
  });
}

function listMedia(call: Call, account: Account): object {
  const since = Number(param(call, 'since') ?? 0) * 1000;
  const until = Number(param(call, 'until') ?? Infinity) * 1000;
  if (Number.isNaN(since + until)) throw invalid('since and until must be Unix timestamps.');
  const isInRange = (post: Post): boolean => post.createdAt >= since && post.createdAt <= until;
  return listPosts(call, account.posts, (post) => isOnProfile(post) && isInRange(post));
}

/** Each conversation is listed at its latest message, which orders them by last activity. */
function listConversations(call: Call, account: Account): object {
  if (param(call, 'platform') !== 'instagram') throw invalid('platform must be instagram.');
  const personId = param(call, 'user_id');
  const items = personId
    ? call.world.state.people.get(personId)?.messages.slice(-1)
    : account.messages;
  return page(call, {
    path: `${account.id}/conversations`,
    items: items ?? [],
    isListed: (message) =>
      message.person.account === account && message === message.person.messages.at(-1),
    view: (message) => views.conversationView(call, message.person),
    defaultFields: 'updated_time',
  });
}

function hideComment(call: Call, comment: Comment): object {
  const hide = param(call, 'hide');
  if (hide !== 'true' && hide !== 'false') throw invalid('The parameter hide is required.');
  if (comment.post.productType === 'LIVE') throw invalid('Live comments cannot be hidden.');
  comment.isHidden = hide === 'true' && comment.author !== comment.post.account;
  return SUCCESS;
}

function deleteComment(_call: Call, comment: Comment): object {
  if (comment.post.productType === 'LIVE') throw invalid('Live comments cannot be deleted.');
  removeComment(comment);
  return SUCCESS;
}

const ACCOUNT: Edges<Account> = {
  'GET /': ['profile', (call, account) => read(call, views.accountView(call, account))],
  'GET /subscribed_apps': ['subscription', readSubscription],
  'POST /subscribed_apps': ['subscription', subscribe],
  'DELETE /subscribed_apps': ['subscription', unsubscribe],
  'GET /media': ['media', listMedia],
  'GET /live_media': ['live', (call, { live }) => listPosts(call, live ? [live] : [])],
  'GET /conversations': ['conversations', listConversations],
};
const POST: Edges<Post> = {
  'GET /': ['media', (call, post) => read(call, views.postView(call, post))],
  'GET /comments': ['comments', (call, post) => page(call, views.commentListing(call, post))],
};
const COMMENT: Edges<Comment> = {
  'GET /': ['comments', (call, comment) => read(call, views.commentView(call, comment))],
  'GET /replies': ['comments', (call, comment) => page(call, views.commentListing(call, comment))],
  'POST /': ['hide', hideComment],
  'DELETE /': ['delete', deleteComment],
};
const PERSON: Edges<Person> = {
  'GET /': ['person', (call, person) => read(call, views.personView(call, person))],
};
const CONVERSATION: Edges<Person> = {
  'GET /': ['messages', (call, person) => read(call, views.conversationView(call, person))],
  'GET /messages': ['messages', (call, person) => page(call, views.messageListing(person))],
};
const MESSAGE: Edges<Message> = {
  'GET /': ['messages', (call, message) => read(call, views.messageView(message))],
};

/** The calls that read or change the object named in the path. */
export function objectOperation(call: Call): Operation {
  function on<T extends object>(
    objects: Map<string, T>,
    edges: Edges<T>,
    ownerOf: (object: T) => Account,
  ): Operation | undefined {
    const object = objects.get(call.node);
    if (!object || ('isDeleted' in object && object.isDeleted)) return undefined;
    const edge = edges[`${call.method} /${call.edge}`];
    if (!edge) throw invalid(`Unsupported ${call.method.toLowerCase()} request.`);
    const [kind, run] = edge;
    return { kind, account: ownerOf(object), run: () => run(call, object) };
  }

  const { state } = call.world;
  const operation =
    on(state.accounts, ACCOUNT, (account) => account) ??
    on(state.posts, POST, (post) => post.account) ??
    on(state.comments, COMMENT, (comment) => comment.post.account) ??
    on(state.people, PERSON, (person) => person.account) ??
    on(state.conversations, CONVERSATION, (person) => person.account) ??
    on(state.messages, MESSAGE, (message) => message.person.account);
  if (!operation) throw new GraphError(ERRORS.notFound);
  return operation;
}
