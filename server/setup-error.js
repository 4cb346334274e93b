/** A problem in the set-up, which the host can put right. The command prints it with no stack. */
export class SetupError extends Error {}

/** A command of ours, as whoever started this one would type it. */
export const commandLine = (words) =>
  `${process.env.npm_lifecycle_event === 'start' ? 'npm start --' : 'club-kiosk'} ${words}`;
