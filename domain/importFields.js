/** What a column of an imported file can hold. `name` is a whole name. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'phoneE164',
  'visitsRemaining',
  'expiresOn',
  'weeklyGoal',
  'language',
];
