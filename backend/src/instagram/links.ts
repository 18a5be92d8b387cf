const SITE = 'https://www.instagram.com';

/** Opens the DM thread with a person, or the inbox if their name is not known. */
export function conversationUrl(username: string | null): string {
  return username ? `https://ig.me/m/${encodeURIComponent(username)}` : `${SITE}/direct/inbox/`;
}

/** Opens a post, or the account's own page if the post has not been synced. */
export function postUrl(permalink: string | null | undefined, ownUsername: string): string {
  return permalink ?? `${SITE}/${encodeURIComponent(ownUsername)}/`;
}
