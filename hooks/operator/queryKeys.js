/** Every query of the operator's side starts with `all`, so that they can be dropped together. */
export const KEYS = {
  all: ['operator'],
  today: ['operator', 'today'],
  wakeLock: ['operator', 'wakeLock'],
  lists: ['operator', 'members'],
  list: (search) => ['operator', 'members', search],
  member: (id) => ['operator', 'member', id],
  history: (id) => ['operator', 'history', id],
};
