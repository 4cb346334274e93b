/** Every range that a form, the pad or a route enforces. */
export const LIMITS = {
  nameLength: 100,
  payInstructionsLength: 500,
  noticeLength: 140,
  logoBytes: 300 * 1024,
  logoSide: 4096, // a small file can unpack to more pixels than a tablet has memory for
  phoneTextLength: 64,
  phoneDigits: 19, // E.164's fifteen, after an exit code of up to four
  pinDigits: 4,
  codeDigits: 6,
  codeTries: 5,
  codeMinutes: 10,
  pairingMinutes: 10,
  visitsRemaining: { min: 0, max: 9999 },
  weeklyGoal: { min: 1, max: 7, default: 3 },
  idleTimeoutSec: { min: 15, max: 120, default: 30 },
  packageVisits: { min: 1, max: 200 },
  validityDays: { min: 1, max: 730 },
  priceMinor: { min: 0, max: 2_000_000_000 },
  pageSize: { min: 1, max: 200, default: 50 },
  streakWeeks: 52,
  backdatedDays: 30,
  leftNumbersPerClub: 200,
  withdrawalsPerCheckIn: 20,
  membersPerClub: 50_000,
  bodyBytes: 64 * 1024,
};
