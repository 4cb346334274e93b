/** Which navigator is mounted: 'kiosk', 'operator' or 'signedOut'. */
export function selectSide({ lock, link }) {
  if (lock.mode === 'kiosk') return lock.unlocked && link.signedIn ? 'operator' : 'kiosk';
  return lock.mode === 'operator' && link.signedIn ? 'operator' : 'signedOut';
}
