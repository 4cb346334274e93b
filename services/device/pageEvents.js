/**
 * Browser only. Calls `listener` for each of `types` anywhere on the page, even where a control
 * stops the event. Returns the function that stops listening.
 */
export function onPageEvents(types, listener) {
  const listening = new AbortController();
  for (const type of types) {
    window.addEventListener(type, listener, { capture: true, signal: listening.signal });
  }
  return () => listening.abort();
}
