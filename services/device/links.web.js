import { onPageEvents } from './pageEvents';

/** A link's code is taken out of the address at once, so that no reload or bookmark uses it again. */
export function watchLinks(onUrl) {
  function takeLink() {
    const { href, hash, pathname } = location;
    if (!hash) return;
    history.replaceState(history.state, '', pathname);
    onUrl(href);
  }
  takeLink();
  return onPageEvents(['hashchange'], takeLink);
}
