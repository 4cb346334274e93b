import { Linking } from 'react-native';

let isFirstWatch = true;

/** Calls `onUrl` with each link that opens the app, until the returned function is called. */
export function watchLinks(onUrl) {
  // The system gives the link that started the app for as long as it runs, but it counts only once.
  if (isFirstWatch) Linking.getInitialURL().then(onUrl);
  isFirstWatch = false;
  const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
}
