declare const document: {
  querySelector(selector: string): { innerHTML: string; value: string } | null;
};

/**
 * Runs in the browser, from its own source text, so it uses nothing from outside itself and has
 * no named inner function for a bundler to wrap. It keeps the feed in step with the form.
 */
function keepFeedLive(): void {
  let shown = '';
  setInterval(async () => {
    const query = new URLSearchParams();
    for (const name of ['account', 'from', 'post']) {
      const field = document.querySelector(`[name=${name}]${name === 'post' ? ':checked' : ''}`);
      if (field) query.set(name, field.value);
    }
    const response = await fetch(`/feed?${query.toString()}`).catch(() => null);
    const markup = response?.ok ? await response.text() : shown;
    const feed = document.querySelector('#feed');
    if (feed && markup !== shown) feed.innerHTML = shown = markup;
  }, 700);
}

/** The page's only script. */
export const LIVE_FEED_SCRIPT = `(${keepFeedLive.toString()})();`;
