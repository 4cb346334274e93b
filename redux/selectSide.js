/** Which navigator is mounted: 'kiosk', 'operator' or 'signIn'. */
export function selectSide({ lock, connection }) {
  if (lock.mode === 'kiosk') return lock.unlocked && connection.hasSession ? 'operator' : 'kiosk';
  return lock.mode === 'operator' && connection.hasSession ? 'operator' : 'signIn';
}
