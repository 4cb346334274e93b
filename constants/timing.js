/** Every wait in the app, in milliseconds. */
export const TIMING = {
  callBudget: 10_000,
  withdrawalHeadStart: 2000,
  spinnerDelay: 300,
  /** The first screen has the network and the processor to itself for this long. */
  startUpLead: 1500,
  keychainRetry: 5000,

  // A dead server is noticed within one gap and one budget.
  probeBudget: 6000,
  probeGapOnline: 8000,
  probeGapOffline: 3000,
  upkeepGap: 30_000,
  rosterGap: 2500,
  renewalGap: 3000,

  greeting: 8000,
  goodbye: 3000,
  missPause: 3000,
  idleWarning: 10_000,
  restAfter: 60_000,
  secretHold: 3000,
  unlockedIdle: 5 * 60_000,
  unlockedWarning: 30_000,

  /** A second touch on the same spot within this is part of a double tap. */
  doubleTap: 600,
  /** How long a finger on its way to a tile cannot change course. */
  aim: 400,
  crashRetry: 5000,
};
