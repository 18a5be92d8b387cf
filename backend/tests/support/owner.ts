import { createClient } from '../../src/main/client.ts';

export const PASSWORD = 'correct horse battery';

export const FAQ = [
  'Question,Answer',
  'Do you ship to Canada?,"Yes, we ship to Canada in 5 to 8 days."',
  'Are your mugs dishwasher safe?,All our glazed pieces are dishwasher safe.',
  'What are your opening hours?,The studio is open Tuesday to Saturday from 10 to 6.',
  'Do you offer gift wrapping?,Gift wrapping is free. Just tick the box at checkout.',
  'Do you run pottery classes?,We run a beginners class every Saturday morning.',
  'Where is your studio?,You will find us on Kiln Lane.',
  'Which payment methods do you accept?,We take cards and PayPal.',
].join('\n');
export const QUESTIONS = FAQ.split('\n')
  .slice(1)
  .map((line) => line.split(',')[0]);

export async function newUser(url) {
  const email = `${crypto.randomUUID()}@shop.example`;
  const { token, user } = await createClient(url)('register', {
    body: { email, password: PASSWORD },
  });
  return { email, token, user, call: createClient(url, token) };
}

/** Goes through OAuth for some of the simulator's accounts. */
export async function connectAccounts(instagram, user, accounts) {
  const { state } = await user.call('startConnect', { body: {} });
  const { code } = await instagram.authorize({ accounts });
  return user.call('connect', { body: { code, state } });
}

/** A new Instagram account, connected by `user`, with shorthands for playing its followers and its owner. */
export async function newShop(instagram, user, settings, username) {
  const shop = await instagram.addAccount(username ? { username } : {});
  const [{ id }] = (await connectAccounts(instagram, user, [shop.id])).items;
  /** Calls a route of the account, or of the object with the id given. */
  const api = (name, input = {}, target = id) =>
    user.call(name, {
      params: { id: target },
      [/^(list|get|count)/.test(name) ? 'query' : 'body']: /^(delete|forget|disconnect)/.test(name)
        ? undefined
        : input,
    });
  const all = async (name, query = {}, target = id) => {
    const page = await api(name, { limit: 200, ...query }, target);
    return page.nextCursor
      ? [...page.items, ...(await all(name, { ...query, cursor: page.nextCursor }, target))]
      : page.items;
  };
  if (settings) await api('updateSettings', settings);
  return {
    ...user,
    id,
    shop,
    api,
    all,
    comment: (text, from = 'mara.example', more = {}) =>
      instagram.comment({ account: shop.id, from, text, ...more }),
    dm: (text, from = 'mara.example', more = {}) =>
      instagram.dm({ account: shop.id, from, text, ...more }),
    fault: (fault) => instagram.addFault({ account: shop.id, call: 'send', ...fault }),
    delivered: (kind) => instagram.deliveries({ account: shop.id, kind }),
    requests: () => instagram.requests({ account: shop.id }),
    drafts: (state = 'pending') => all('listDrafts', { state }),
    reasons: async (kind) =>
      (await all('listEvents', { kind })).map((event) => event.reason?.code).reverse(),
    upload: (name, content) =>
      user.call('uploadKnowledge', { params: { id }, file: new File([content], name) }),
    trigger: (fields) =>
      api('createTrigger', { keywords: ['price'], channel: 'comment', ...fields }),
  };
}
