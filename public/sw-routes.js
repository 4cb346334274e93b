// Part of the service worker. Where the browser can, calls to the API go straight to the network,
// so that a check-in does not wait for the worker to wake up only to be passed on.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { requestDestination: '' }, source: 'network' });
});
