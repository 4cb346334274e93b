/** Every wait in the app, in milliseconds. */
export const TIMING = {
  requestTimeout: 10_000,
  fileTimeout: 120_000,
  spinnerDelay: 300,
  /** Other screens' code is fetched after this delay, so that it does not slow the first screen. */
  preloadDelay: 1500,
  keychainRetry: 5000,

  // The tablet notices a dead server within one probe interval plus one probe timeout.
  probeTimeout: 6000,
  probeIntervalOnline: 10_500,
  probeIntervalOffline: 3000,
  sessionRetry: 30_000,
  rosterInterval: 2500,
  renewalInterval: 3000,
  deskInterval: 2500,
  /** A question about a pairing link goes by itself, so that it cannot block a kiosk. */
  pairingQuestion: 60_000,

  greeting: 8000,
  goodbye: 3000,
  thanks: 4000,
  /** A notice that goes by itself is shown for at least this long. */
  notice: 4000,
  missPause: 3000,
  idleWarning: 10_000,
  screenSaverDelay: 60_000,
  hiddenLongPress: 3000,
  unlockedIdle: 5 * 60_000,
  unlockedWarning: 30_000,

  hold: 600,
  /** A list keeps still for this long after it was touched or scrolled. */
  listHold: 600,
  /**
   * A finger on its way to a tile cannot follow a move, so tiles ignore taps for this long after
   * one.
   */
  tileSettle: 400,
  undoToast: 10_000,
  crashRetry: 5000,
};
