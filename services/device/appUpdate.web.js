import { TIMING } from '../../constants/timing';
import { onPageEvents } from './pageEvents';
import { tryQuietly } from './tryQuietly';

const CHECK_EVERY_MS = 15 * 60_000;

let registration;
let finishLoading;
let outdated = false;
let mayReload = false;

/**
 * Installs the offline copy of the app, and keeps fetching new versions beside it. Call once.
 * `loadAllCode` resolves when this version has no more code to fetch.
 */
export async function watchForUpdate(loadAllCode) {
  finishLoading = () => loadAllCode().then(() => document.fonts.ready);
  const workers = navigator.serviceWorker;
  // Browsers offer no service workers over plain HTTP, and the development server has none.
  if (!workers || __DEV__) return;

  // A reload could lose what someone is typing, but not before their first touch. So a device that
  // never idles as a kiosk, like the operator's phone, updates as the page is opened.
  mayReload = true;
  onPageEvents(['pointerdown', 'keydown', 'click'], () => (mayReload = false));

  let controlled = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    outdated = controlled;
    controlled = true;
    if (outdated && mayReload) location.reload();
  });

  async function check() {
    registration = await workers.register('/sw.js');
    await registration.update();
  }
  setInterval(() => tryQuietly(check), CHECK_EVERY_MS);
  onPageEvents(['online'], () => tryQuietly(check));

  if (!controlled) await new Promise((resolve) => setTimeout(resolve, TIMING.preloadDelay));
  await tryQuietly(check);
  if (mayReload && registration?.installing) {
    registration.installing.addEventListener('statechange', () => mayReload && activateWaiting());
  }
  if (mayReload) activateWaiting();
}

/** The new version deletes this one's files, and a fetch during the hand-over can stall it. So loading ends first. */
async function activateWaiting() {
  if (!registration?.waiting) return;
  await finishLoading();
  registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
}

/** Reloads into a new version if there is one, unless somebody touches the screen first. */
export function applyWaitingUpdate() {
  mayReload = true;
  if (outdated) location.reload();
  else activateWaiting();
}
