import type {Page} from '@playwright/test';

/** A page has at most this many stops before the one that a test starts from. */
const MOST_STOPS = 60;

export async function startScreenReader(page: Page) {
  const address = '/assets/virtual-screen-reader.js';
  await page.route(`**${address}`, route =>
    route.fulfill({
      path: require.resolve('@guidepup/virtual-screen-reader/browser.js'),
    }),
  );
  await page.evaluate(`import('${address}').then(({virtual}) =>
    (window.reader = virtual).start({container: document.getElementById('phone')}))`);
  const next = () =>
    page.evaluate<string>(
      'reader.next().then(() => reader.lastSpokenPhrase())',
    );
  return {
    /** Swipes on to `first`, and gives what is said at that many stops. A count of facilities reads N. */
    async read(first: RegExp, stops: number) {
      const said: string[] = [];
      for (let stop = 0; stop < MOST_STOPS && said.length < stops; stop++) {
        const phrase = await next();
        if (said.length > 0 || first.test(phrase)) {
          said.push(phrase.replace(/\d+(?= in view| within)/, 'N'));
        }
      }
      return said;
    },
  };
}
