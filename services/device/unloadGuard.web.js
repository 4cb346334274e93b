import { onPageEvents } from './pageEvents';

/** Has the browser ask before it closes or reloads the page, until the returned function is called. */
export const askBeforeUnload = () =>
  onPageEvents(['beforeunload'], (event) => event.preventDefault());
