import { CLUB } from './club.mjs';

export const PHONE = { size: [360, 700] };

/**
 * A touch tablet with storage of its own. Options besides `size` are Playwright's: `colorScheme`,
 * `locale`, `timezoneId`, `reducedMotion`, `serviceWorkers` and so on.
 */
export async function newTablet(browser, { size = [1180, 820], ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: size[0], height: size[1] },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: CLUB.timeZone,
    permissions: ['screen-wake-lock'],
    ...options,
  });
  context.setDefaultTimeout(20_000);
  return context.newPage();
}

/** The next call to `url` reaches the server, but its reply is lost. Service workers must be blocked. */
export const loseNextReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
