/** Plays the system's side of `source.addEventListener`, and returns who is listening. */
export function listenersOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}
