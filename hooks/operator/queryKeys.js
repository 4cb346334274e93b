/** Every query of the operator's side starts with `all`, so that they can be dropped together. */
export const KEYS = {
  all: ['operator'],
  wakeLock: ['operator', 'wakeLock'],
  invite: (kiosk) => ['operator', 'invite', kiosk],
  importPreview: (uri, choices) => ['operator', 'import', uri, choices],
  fromServer: ['operator', 'server'],
  day: (date = 'today') => ['operator', 'server', 'day', date],
  devices: ['operator', 'server', 'devices'],
  requests: ['operator', 'server', 'requests'],
  list: (search, filter) => ['operator', 'server', 'members', search, filter],
  member: (id, part) => ['operator', 'server', 'member', id, part],
};
